import { IMAGE_ADJUSTMENTS } from '@surimono/document';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { useImageEffect } from './useImageEffect';

export function ResetAdjustmentsButton() {
  const { t } = useTranslation();
  const [parameters, changeParameters] = useImageEffect();
  return (
    <IconButton
      icon={RotateCcw}
      iconSize={20}
      label={t('effects.adjust.reset')}
      disabled={IMAGE_ADJUSTMENTS.every(({ field }) => !parameters?.[field])}
      onPress={() =>
        changeParameters(Object.fromEntries(IMAGE_ADJUSTMENTS.map(({ field }) => [field, 0])))
      }
    />
  );
}
