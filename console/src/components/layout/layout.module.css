.frame {
  display: flex;
  min-height: 100dvh;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 20px;
  width: 236px;
  height: 100dvh;
  padding: 24px 12px 12px;
  overflow-y: auto;
  border-right: var(--border);
  background: var(--surfaceCard);
}

.groupLabel {
  padding: 0 12px 6px;
  color: var(--textMuted);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding-inline: 12px;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  font-weight: 500;
  text-decoration: none;

  &:hover {
    background: var(--surfaceControl);
  }

  &[aria-current='page'] {
    background: var(--tint-accent);
    color: var(--accentText);
    font-weight: 700;
  }
}

.count {
  min-width: 22px;
  padding-inline: 6px;
  border-radius: 999px;
  background: var(--accentFill);
  color: var(--textOnAccent);
  font-size: 0.6875rem;
  font-weight: 700;
  line-height: 20px;
  text-align: center;
}

.main {
  flex: 1;
  min-width: 0;
}

.wideOnly {
  flex: 1;
  min-width: 0;
}

@media (width < 78em) {
  .sidebar {
    width: 68px;
    overflow-x: hidden;
  }

  .sidebar :is(.wideOnly, .groupLabel, .count) {
    position: absolute;
    clip-path: inset(50%);
  }
}
