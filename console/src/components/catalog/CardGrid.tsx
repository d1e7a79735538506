import type { PropsWithChildren } from 'react';
import classes from './catalog.module.css';

export function CardGrid({ children }: PropsWithChildren) {
  return <div className={classes.grid}>{children}</div>;
}
