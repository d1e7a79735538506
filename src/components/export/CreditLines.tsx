import { listCredits, type DesignDocument } from '@surimono/document';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ThemedText } from '@/components/common/ThemedText';
import { useCopyText } from '@/hooks/useCopyText';

/** The credit lines that the design's assets require, ready to copy. Renders nothing without any. */
export function CreditLines({ document }: { document: DesignDocument }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const credits = listCredits(document).join('\n');
  if (credits === '') {
    return null;
  }
  return (
    <Card>
      <View>
        <ThemedText role="heading" bold>
          {t('output.credits.title')}
        </ThemedText>
        <ThemedText variant="footnote" tone="muted">
          {t('output.credits.description')}
        </ThemedText>
      </View>
      <ThemedText variant="footnote" selectable>
        {credits}
      </ThemedText>
      <Button
        compact
        variant="tonal"
        icon={Copy}
        label={t('output.credits.copy')}
        onPress={() => copyText(credits)}
      />
    </Card>
  );
}
