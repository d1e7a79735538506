import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { useEditor, useEditorState } from '@/contexts/EditorContext';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { useEditorPrintCheck } from './useEditorPrintCheck';

const CHECK_DEBOUNCE_MS = 350;

/** Counts the open design's print warnings, and opens their list. */
export function PrintWarningsPill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useEditor();
  const isListOpen = useEditorState(state => state.activeToolId === 'printCheck');
  const { warnings } = useEditorPrintCheck(CHECK_DEBOUNCE_MS);
  if (warnings.length === 0 || isListOpen) {
    return null;
  }
  return (
    <Touchable onPress={() => editor.openTool('printCheck')} style={styles.target}>
      <View style={styles.pill}>
        <Icon icon={TriangleAlert} tone="warning" size={16} />
        <ThemedText variant="footnote" tone="warning" bold aria-live="polite">
          {t('print.check.warningCount', { count: warnings.length })}
        </ThemedText>
        <Icon icon={ChevronUp} tone="muted" size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: `${colors.warningText}66`,
    backgroundColor: colors.surfaceBase,
    boxShadow: '0 2px 8px #00000029',
  },
}));
