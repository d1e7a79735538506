import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ThemedText } from '@/components/common/ThemedText';
import { useSaveStatus } from '@/hooks/useSaveStatus';

const STATUS_ICONS = {
  saved: CloudCheck,
  saving: CloudUpload,
  savedOnDevice: CloudOff,
  notSaved: CloudAlert,
};
/** Below this width, only the icon is shown. */
const MIN_LABELED_WIDTH = 84;

export function SaveStatusLabel({ designId }: { designId: string }) {
  const { t } = useTranslation();
  const status = useSaveStatus(designId);
  const [isLabelVisible, setIsLabelVisible] = useState(false);
  const label = t(`editor.saveStatus.${status}`);
  const tone = status === 'notSaved' ? 'danger' : 'muted';
  return (
    <View
      accessible
      role="status"
      aria-label={label}
      onLayout={event => setIsLabelVisible(event.nativeEvent.layout.width >= MIN_LABELED_WIDTH)}
      style={styles.status}
    >
      <Icon icon={STATUS_ICONS[status]} tone={tone} size={18} />
      {isLabelVisible && (
        <ThemedText
          variant="caption"
          tone={tone}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
