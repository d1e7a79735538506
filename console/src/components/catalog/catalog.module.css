.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(168px, 1fr));
  gap: 14px;
}

.card {
  display: flex;
  flex-direction: column;
  min-width: 0;
  padding: 6px;
  border: var(--border);
  border-radius: var(--mantine-radius-lg);

  &:hover {
    background: var(--surfaceCard);
  }
}
