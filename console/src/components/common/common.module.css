.panel {
  min-width: 0;
  overflow: auto;
  border: var(--border);
  border-radius: var(--mantine-radius-lg);

  & thead {
    background: var(--surfaceCard);
  }
}

.pill {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 5px;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.25rem;
  white-space: nowrap;
}

.iconTile {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 999px;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  height: 36px;
  padding-inline: 14px;
  border: var(--border);
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 600;

  &:hover {
    background: var(--surfaceCard);
  }

  &[aria-pressed='true'] {
    border-color: var(--accentFill);
    background: var(--tint-accent);
    color: var(--accentText);
  }
}

.sectionHeading {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0;
  color: var(--textMuted);
  font-size: 0.6875rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;

  &::after {
    flex: 1;
    border-top: var(--border);
    content: '';
  }
}

.dropZone {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  padding: 24px;
  border: 1.5px dashed var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--surfaceCard);
  text-align: center;
  cursor: pointer;

  &:hover,
  &[data-active='true'] {
    border-color: var(--accentFill);
  }
}

/* Light in both themes, so that ink and material colors are judged on the same ground. */
.picture {
  display: block;
  flex: none;
  border-radius: var(--mantine-radius-md);
  background: var(--paperShade);
  object-fit: contain;
}

.printArea {
  fill: var(--tint-accent);
  stroke: var(--accentFill);
  stroke-dasharray: 4 3;
  vector-effect: non-scaling-stroke;
}

.drawerFooter {
  flex: none;
  padding: 14px var(--mantine-spacing-lg);
  border-top: var(--border);
}

.clickableRow {
  cursor: pointer;

  &[data-selected='true'] {
    background: var(--surfaceCard);
  }
}
