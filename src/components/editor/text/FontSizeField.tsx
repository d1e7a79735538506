import { createIntegerInputSchema } from '@surimono/contracts/inputNormalization';
import type { TextLayer } from '@surimono/document';
import { useTranslation } from 'react-i18next';
import { useEditor } from '@/contexts/EditorContext';
import { ParsedField } from '../controls/ParsedField';
import { changeFontSize } from './textEdits';
import { useFontSizeUnit } from './useFontSizeUnit';

export function FontSizeField({ layer }: { layer: TextLayer }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { unit, pxPerUnit, minimum, maximum } = useFontSizeUnit();
  return (
    <ParsedField
      inputMode="numeric"
      label={t('text.format.exactSize', { unit })}
      value={String(Math.round(layer.fontSize / pxPerUnit))}
      invalidMessage={t('text.format.invalidSize', { minimum, maximum })}
      parseText={text => createIntegerInputSchema(minimum, maximum).safeParse(text).data ?? null}
      onChange={size => changeFontSize(editor, layer, size * pxPerUnit)}
    />
  );
}
