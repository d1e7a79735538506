.overlay {
  background: var(--scrim);
}

.modalContent {
  border: var(--border);
}

.dialogTitle {
  font-size: 1.125rem;
  font-weight: 700;
}

.drawerContent {
  display: flex;
  flex-direction: column;
  border-left: var(--border);
}

.drawerHeader {
  flex: none;
  padding-block: 14px;
  border-bottom: var(--border);
}

.drawerBody {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  padding: 0;
}

.fieldLabel {
  margin-bottom: 4px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.columnHeader {
  color: var(--textMuted);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
