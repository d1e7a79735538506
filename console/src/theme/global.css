body {
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

.lucide {
  flex: none;
}

@page {
  size: A4;
  margin: 14mm;
}

@media print {
  :root[data-mantine-color-scheme] {
    color-scheme: light;
  }

  body {
    background: none;
  }
}
