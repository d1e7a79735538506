import { listMaskTargets, type TextEffectParameters, type TextLayer } from '@surimono/document';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Notice } from '@/components/common/Notice';
import { SwitchField } from '@/components/common/SwitchField';
import { useEditor, useEditorState } from '@/contexts/EditorContext';
import { PanelScrollView } from '../controls/PanelScrollView';
import { PanelStrip } from './PanelStrip';
import { PresetStrip } from './PresetStrip';
import { TextPartControls } from './TextPartControls';
import {
  addTextPart,
  canBeHollow,
  countTextParts,
  listTextParts,
  removeTextPart,
  TEXT_PART_KINDS,
  type TextPart,
} from './textParts';

export function TextEffectsPanel({ layer }: { layer: TextLayer }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const isMaskSource = useEditorState(
    ({ document }) => listMaskTargets(document, layer.id).length > 0,
  );
  const [chosenPart, setChosenPart] = useState<TextPart>();
  const parameters = layer.textEffectParameters;
  const parts = listTextParts(parameters);
  const activePart =
    parts.find(({ kind, index }) => kind === chosenPart?.kind && index === chosenPart.index) ??
    parts[0];

  const getPartName = ({ kind, index }: TextPart) =>
    t(`effects.parts.${kind}`) + (countTextParts(parameters, kind) > 1 ? ` ${index + 1}` : '');

  function changeParameters(textEffectParameters: TextEffectParameters) {
    const textEffect = listTextParts(textEffectParameters).length > 0 ? layer.textEffect : null;
    editor.updateLayer(layer.id, { textEffect, textEffectParameters });
  }

  if (isMaskSource) {
    return (
      <PanelScrollView>
        <Notice message={t('effects.maskSource')} />
      </PanelScrollView>
    );
  }
  return (
    <PanelScrollView>
      <PresetStrip layer={layer} />
      <PanelStrip label={t('effects.partList')}>
        {parts.map(part => (
          <Chip
            key={`${part.kind}-${part.index}`}
            label={getPartName(part)}
            selected={part === activePart}
            onPress={() => setChosenPart(part)}
          />
        ))}
        {TEXT_PART_KINDS.map(kind => {
          const extendedParameters = addTextPart(layer, kind);
          return (
            extendedParameters && (
              <Chip
                key={kind}
                icon={Plus}
                label={t(`effects.addPart.${kind}`)}
                onPress={() => {
                  changeParameters(extendedParameters);
                  setChosenPart({ kind, index: countTextParts(parameters, kind) });
                }}
              />
            )
          );
        })}
      </PanelStrip>
      {activePart && (
        <>
          <TextPartControls part={activePart} parameters={parameters} onChange={changeParameters} />
          {canBeHollow(parameters) && (
            <SwitchField
              label={t('effects.hollow')}
              value={parameters.hollow}
              onChange={hollow => changeParameters({ ...parameters, hollow })}
            />
          )}
          <Button
            compact
            variant="tonal"
            icon={Trash}
            label={t('effects.removePart', { part: getPartName(activePart) })}
            onPress={() => changeParameters(removeTextPart(parameters, activePart))}
          />
        </>
      )}
    </PanelScrollView>
  );
}
