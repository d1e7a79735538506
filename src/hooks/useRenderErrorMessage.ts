import { FONT_FAMILIES } from '@surimono/fonts';
import { MissingResourceError, SurfaceAllocationError } from '@surimono/renderer';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from './useErrorMessage';
import { useIsOnline } from './useIsOnline';

/** Returns a function that explains a failed render, naming the missing font or photo. */
export function useRenderErrorMessage() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error: unknown): string => {
      if (error instanceof SurfaceAllocationError) {
        return t('output.failures.outOfMemory');
      }
      if (!(error instanceof MissingResourceError)) {
        return getErrorMessage(error);
      }
      const { kind, resourceId, layerPosition: position } = error;
      if (kind === 'image') {
        return t(`output.failures.${isOnline ? 'missingImage' : 'offlineImage'}`, { position });
      }
      const family = FONT_FAMILIES.find(({ faces }) => faces.some(face => face.id === resourceId));
      return family
        ? t('output.failures.missingFont', { font: family.name })
        : t('output.failures.missingEmoji', { position });
    },
    [t, isOnline, getErrorMessage],
  );
}
