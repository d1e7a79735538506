import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getToneColor, useTheme, type Tone } from '@/theme';

export function Spinner({ tone = 'muted', size }: { tone?: Tone; size?: 'small' | 'large' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={getToneColor(colors, tone)}
      size={size}
    />
  );
}
