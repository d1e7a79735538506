import { Drawer, type DrawerProps } from '@mantine/core';
import { useOverlayProps } from '../../hooks/useOverlayProps';

/** A drawer that is open while it is mounted. */
export function SideDrawer(props: Omit<DrawerProps, 'opened'>) {
  return <Drawer size={560} {...useOverlayProps(props.onClose)} {...props} />;
}
