import { formatCarrierName, getTrackingUrl } from '@surimono/contracts/carriers';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ThemedText } from '@/components/common/ThemedText';
import { useCopyText } from '@/hooks/useCopyText';
import { useShowError } from '@/hooks/useShowError';
import { useLocale } from '@/i18n/useLocale';

export function TrackingCard({
  carrier,
  trackingNo,
}: {
  carrier: string | null;
  trackingNo: string;
}) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const copyText = useCopyText();
  const showError = useShowError();
  const trackingUrl = getTrackingUrl(carrier, trackingNo);
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.texts}>
          <ThemedText variant="footnote" bold tone="muted">
            {t('commerce.order.trackingNumber')}
          </ThemedText>
          <ThemedText variant="title" tabular selectable>
            {trackingNo}
          </ThemedText>
          {carrier !== null && (
            <ThemedText tone="muted">{formatCarrierName(carrier, language)}</ThemedText>
          )}
        </View>
        <IconButton
          icon={Copy}
          iconSize={18}
          variant="tonal"
          label={t('commerce.order.copyTrackingNumber')}
          onPress={() => copyText(trackingNo)}
        />
      </View>
      {trackingUrl !== null && (
        <Button
          icon={ExternalLink}
          label={t('commerce.order.track')}
          onPress={() => Linking.openURL(trackingUrl).catch(showError)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
