import { useMounted } from '@mantine/hooks';
import { type KeyboardEvent, useEffect, useState } from 'react';
import { useLocale } from './useLocale';

/** Props of a modal or drawer that opens on mount and returns the focus on unmount. */
export function useOverlayProps(onClose: () => void) {
  const { t } = useLocale();
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => (opener instanceof HTMLElement ? opener.focus({ preventScroll: true }) : undefined),
    [opener],
  );
  return {
    opened: useMounted(),
    closeButtonProps: { 'aria-label': t('common.close'), size: 'lg' },
    // Mantine listens on the window, where one Escape would close every open overlay.
    closeOnEscape: false,
    onKeyDown(event: KeyboardEvent) {
      const isInOpenList =
        event.target instanceof Element && event.target.matches('[data-mantine-stop-propagation]');
      if (event.key === 'Escape' && !event.nativeEvent.isComposing && !isInOpenList) {
        event.stopPropagation();
        onClose();
      }
    },
  };
}
