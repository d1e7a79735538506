import { StyleSheet, View } from 'react-native';
import { PrintWarningsPill } from '@/components/print/PrintWarningsPill';
import { spacing } from '@/theme';
import { TextProblemNotice } from './text/TextProblemNotice';
import { RefusedImportNotice } from './uploads/RefusedImportNotice';

/** The pills that float at the bottom of the canvas, above the toolbar. */
export function EditorNotices() {
  return (
    <View style={styles.notices}>
      <RefusedImportNotice />
      <TextProblemNotice />
      <PrintWarningsPill />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { alignItems: 'center', paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
