import { Box, type BoxProps } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import classes from './common.module.css';

export function Panel(props: PropsWithChildren<BoxProps>) {
  return <Box className={classes.panel} {...props} />;
}
