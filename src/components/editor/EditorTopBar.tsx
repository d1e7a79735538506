import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useEditor, useEditorDesign, useEditorState } from '@/contexts/EditorContext';
import { useAppNavigation } from '@/navigation/routes';
import { createThemedStyles, spacing } from '@/theme';
import { HistoryButton } from './HistoryButton';
import { SaveStatusLabel } from './SaveStatusLabel';

export function EditorTopBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const editor = useEditor();
  const { designId, isProduct } = useEditorDesign();
  const isLayerListOpen = useEditorState(state => state.activeToolId === 'layers');

  function openOutput() {
    Keyboard.dismiss();
    editor.closeTool();
    navigation.navigate(isProduct ? 'AddToCart' : 'Export', { designId });
  }

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
      <IconButton
        icon={ChevronLeft}
        iconSize={24}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <SaveStatusLabel designId={designId} />
      <HistoryButton action="undo" />
      <HistoryButton action="redo" />
      <IconButton
        icon={Layers}
        label={t('editor.tools.layers')}
        tone={isLayerListOpen ? 'accent' : 'primary'}
        aria-expanded={isLayerListOpen}
        onPress={() => (isLayerListOpen ? editor.closeTool() : editor.openTool('layers'))}
      />
      <Button
        compact
        label={t(isProduct ? 'editor.order' : 'editor.export')}
        onPress={openOutput}
        style={styles.output}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: colors.surfaceCard,
  },
  output: { marginHorizontal: spacing.xs },
}));
