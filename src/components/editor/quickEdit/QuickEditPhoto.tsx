import type { ImageLayer } from '@surimono/document';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useEditor } from '@/contexts/EditorContext';
import { spacing } from '@/theme';
import { LayerSummary } from '../layers/LayerSummary';
import { ImageSourceOptions } from '../panels/ImageSourceOptions';

/** A photo of the design, which expands to the places that its replacement can come from. */
export function QuickEditPhoto({ layer, number }: { layer: ImageLayer; number: number }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleOptions() {
    editor.select([layer.id]);
    setIsExpanded(!isExpanded);
  }

  return (
    <View style={styles.photo}>
      <Touchable aria-expanded={isExpanded} onPress={toggleOptions} style={styles.row}>
        <LayerSummary layer={layer} title={t('editor.quickEdit.replacePhoto', { number })} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" />
      </Touchable>
      {isExpanded && (
        <ImageSourceOptions replaceLayerId={layer.id} onFinish={() => setIsExpanded(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
});
