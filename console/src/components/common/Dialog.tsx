import { Modal, type ModalProps } from '@mantine/core';
import { useOverlayProps } from '../../hooks/useOverlayProps';

/** A modal that is open while it is mounted. */
export function Dialog(props: Omit<ModalProps, 'opened'>) {
  return <Modal {...useOverlayProps(props.onClose)} {...props} />;
}
