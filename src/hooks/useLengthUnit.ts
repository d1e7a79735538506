import { convertMmToPx, type Rect } from '@surimono/document';
import { useTranslation } from 'react-i18next';
import { useEditorDesign } from '@/contexts/EditorContext';

/** Converts document pixels to what the member reads: millimeters on a product, else pixels. */
export function useLengthUnit() {
  const { t } = useTranslation();
  const { isProduct } = useEditorDesign();
  const unit = isProduct ? 'mm' : 'px';
  const pxPerUnit = isProduct ? convertMmToPx(1) : 1;
  const convertToUnit = (lengthPx: number) =>
    Number((lengthPx / pxPerUnit).toFixed(isProduct ? 1 : 0));
  return {
    unit,
    pxPerUnit,
    convertToUnit,
    formatLength: (lengthPx: number) => `${convertToUnit(lengthPx)} ${unit}`,
    formatSize: ({ w, h }: Pick<Rect, 'w' | 'h'>) =>
      t('editor.canvas.size', { width: convertToUnit(w), height: convertToUnit(h), unit }),
  };
}
