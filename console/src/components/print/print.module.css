/* Paper is white in both themes. */
.sheet {
  width: 210mm;
  margin: 0 auto 24px;
  padding: 14mm;
  background: var(--paper);
  box-shadow: var(--mantine-shadow-md);
  color: var(--ink);
  font-size: 10.5pt;
  print-color-adjust: exact;

  & + & {
    break-before: page;
  }

  & header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    margin-bottom: 5mm;
    padding-bottom: 2mm;
    border-bottom: 2px solid;
  }

  & h2 {
    margin: 0;
    font-size: 22pt;
  }

  & table {
    width: 100%;
    margin-block: 5mm;
    border-collapse: collapse;
  }

  & tr {
    break-inside: avoid;
  }

  & :is(th, td) {
    padding: 2mm;
    border-bottom: 1px solid var(--paperShade);
    text-align: left;
  }

  & th {
    font-size: 8.5pt;
  }

  & :is(th, td):last-child {
    text-align: right;
    white-space: nowrap;
  }

  & td:last-child {
    font-size: 16pt;
    font-weight: 800;
  }
}

@media screen {
  .page {
    display: flow-root;
    min-height: 100dvh;
    background: var(--surfaceCard);
  }
}

@media print {
  .toolbar {
    display: none;
  }

  .sheet {
    width: auto;
    margin: 0;
    padding: 0;
    box-shadow: none;
  }
}
