import { UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { CSSProperties } from 'react';
import { Dialog } from './Dialog';
import { MediaImage } from './MediaImage';

interface ZoomableImageProps {
  storagePath: string;
  label: string;
  style: CSSProperties;
}

export function ZoomableImage({ storagePath, label, style }: ZoomableImageProps) {
  const [isZoomed, { open, close }] = useDisclosure();
  return (
    <>
      <UnstyledButton
        aria-label={label}
        flex="none"
        display="block"
        style={{ cursor: 'zoom-in' }}
        onClick={open}
      >
        <MediaImage storagePath={storagePath} style={style} />
      </UnstyledButton>
      {isZoomed && (
        <Dialog title={label} size={900} onClose={close}>
          <MediaImage
            storagePath={storagePath}
            rendition="proxy"
            label={label}
            style={{ background: style.background, height: '72vh' }}
          />
        </Dialog>
      )}
    </>
  );
}
