.page {
  display: flex;
  height: 100dvh;
}

.inbox {
  flex: none;
  width: clamp(220px, 23vw, 340px);
  padding: 28px 12px 12px;
  overflow-y: auto;
  border-right: var(--border);
}

.thread {
  display: flex;
  gap: 12px;
  padding: 12px;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;

  &:is(:hover, [aria-current='page']) {
    background: var(--surfaceCard);
  }
}

.conversation {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 280px;

  & > header {
    border-bottom: var(--border);
  }

  & > form {
    border-top: var(--border);
  }
}

/* A reversed column starts at the bottom, and stays there as messages arrive. */
.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 20px;
  overflow-y: auto;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: 4px;

  & p {
    max-width: 82%;
    margin: 0;
    padding: 9px 14px;
    border-radius: 18px 18px 18px 4px;
    background: var(--surfaceControl);
    white-space: pre-wrap;
  }

  &[data-sender='staff'] {
    align-items: end;

    & p {
      border-radius: 18px 18px 4px;
      background: var(--accentFill);
      color: var(--textOnAccent);
    }
  }
}

.memberOrders {
  flex: none;
  width: clamp(220px, 21vw, 320px);
  padding: 28px 16px;
  overflow-y: auto;
  border-left: var(--border);
}

.orderCard {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px;
  border: var(--border);
  border-radius: var(--mantine-radius-lg);
  font-size: inherit;

  &:hover {
    background: var(--surfaceCard);
  }
}
