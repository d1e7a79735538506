import { truncateText } from '@surimono/contracts/fields';
import type { Layer } from '@surimono/document';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

const MAX_NAME_LENGTH = 24;

function abbreviateText(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const name = truncateText(line, MAX_NAME_LENGTH);
  return name === line ? name : `${name}…`;
}

/** Returns a function that names a layer for the member: by its text, or by what it is. */
export function useLayerName() {
  const { t } = useTranslation();
  return useCallback(
    (layer: Layer): string => {
      switch (layer.type) {
        case 'text':
          return abbreviateText(layer.text) || t('editor.layerTypes.text');
        case 'shape':
          return t(`editor.shapes.${layer.shape}`);
        case 'illustration':
          return t(layer.tiling ? 'editor.layerTypes.pattern' : 'editor.layerTypes.illustration');
        default:
          return t(`editor.layerTypes.${layer.type}`);
      }
    },
    [t],
  );
}
