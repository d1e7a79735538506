import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { ADJUSTMENTS } from './adjustments';
import { useImageEffect } from './useImageEffect';

export function ResetAdjustmentsButton() {
  const { t } = useTranslation();
  const [parameters, changeParameters] = useImageEffect();
  return (
    <IconButton
      icon={RotateCcw}
      iconSize={20}
      label={t('effects.adjust.reset')}
      disabled={ADJUSTMENTS.every(({ field }) => !parameters?.[field])}
      onPress={() =>
        changeParameters(Object.fromEntries(ADJUSTMENTS.map(({ field }) => [field, 0])))
      }
    />
  );
}
