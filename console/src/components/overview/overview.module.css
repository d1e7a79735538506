.figure {
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: 8px;
  padding: 18px 20px;
  border: var(--border);
  border-radius: var(--mantine-radius-lg);
  color: inherit;
  text-decoration: none;

  &:hover {
    background: var(--surfaceCard);
  }
}

.chart {
  display: grid;
  grid-template: 170px auto / auto 1fr;
  gap: 8px 12px;
  color: var(--textMuted);
  font-size: 0.6875rem;
}

.valueAxis {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  line-height: 0;
  text-align: right;
}

.plot {
  display: flex;
  border-bottom: var(--border);
  background: linear-gradient(var(--surfaceControl) 1px, transparent 1px) 0 0 / 100% 50%;
}

.column {
  display: flex;
  flex: 1;
  align-items: end;
  justify-content: center;

  & > div {
    width: 62%;
    border-radius: 5px 5px 0 0;
    background: color-mix(in srgb, var(--accentFill) 55%, var(--surfaceBase));
  }

  &:is(:hover, :last-child) > div {
    background: var(--accentFill);
  }
}

.dateAxis {
  display: flex;
  grid-column: 2;

  & > span {
    display: flex;
    flex: 1;
    justify-content: center;
    width: 0;
    white-space: nowrap;
  }
}
