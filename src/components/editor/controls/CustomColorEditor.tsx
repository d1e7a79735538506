import { parseHexColor } from '@surimono/editor';
import { colord, type HsvaColor } from 'colord';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PanelSlider } from './PanelSlider';
import { ParsedField } from './ParsedField';
import { ShadeArea } from './ShadeArea';
import { formatPercent } from './valueFormats';

const HUE_COLORS = ['#FF0000', '#FFFF00', '#00FF00', '#00FFFF', '#0000FF', '#FF00FF', '#FF0000'];

const formatHex = (color: HsvaColor) => colord(color).toHex().toUpperCase();

interface CustomColorEditorProps {
  /** Upper case. */
  color: string;
  onChange(color: string): void;
}

/** Hue, saturation, brightness, opacity and the hex code of a color. */
export function CustomColorEditor({ color, onChange }: CustomColorEditorProps) {
  const { t } = useTranslation();
  // A hex code loses the hue of a gray, so the chosen components are kept while they match it.
  const [chosenHsv, setChosenHsv] = useState<HsvaColor | null>(null);
  const hsv = chosenHsv && formatHex(chosenHsv) === color ? chosenHsv : colord(color).toHsv();
  const opaqueColor = color.slice(0, 7);

  function changeHsv(components: Partial<HsvaColor>) {
    const nextHsv = { ...hsv, ...components };
    setChosenHsv(nextHsv);
    onChange(formatHex(nextHsv));
  }

  return (
    <>
      <ShadeArea color={hsv} onChange={changeHsv} />
      <PanelSlider
        label={t('editor.color.hue')}
        value={hsv.h}
        minimum={0}
        maximum={359}
        step={1}
        trackColors={HUE_COLORS}
        onChange={h => changeHsv({ h })}
      />
      <PanelSlider
        label={t('editor.tools.opacity')}
        value={hsv.a}
        minimum={0}
        maximum={1}
        trackColors={[`${opaqueColor}00`, opaqueColor]}
        formatValue={formatPercent}
        onChange={alpha => onChange(colord(color).alpha(alpha).toHex().toUpperCase())}
      />
      <ParsedField
        label={t('editor.color.hex')}
        value={color}
        keyboardType="ascii-capable"
        invalidMessage={t('editor.color.invalidHex')}
        parseText={parseHexColor}
        onChange={onChange}
      />
    </>
  );
}
