import { Table } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import classes from './common.module.css';

interface ClickableRowProps {
  isSelected?: boolean;
  onOpen(): void;
}

/** Widens the pointer target of the row's own button, which is what the keyboard reaches. */
export function ClickableRow({
  isSelected,
  onOpen,
  children,
}: PropsWithChildren<ClickableRowProps>) {
  return (
    <Table.Tr
      className={classes.clickableRow}
      data-selected={isSelected}
      onClick={({ target }) =>
        target instanceof Element && !target.closest('button, input, label') && onOpen()
      }
    >
      {children}
    </Table.Tr>
  );
}
