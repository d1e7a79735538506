import { useTranslation } from 'react-i18next';
import { usePlatform } from '@/contexts/PlatformContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useShowError } from './useShowError';

/** Returns a function that copies text and confirms it with a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { copyText } = usePlatform();
  const showToast = useShowToast();
  const showError = useShowError();
  return (text: string) =>
    copyText(text).then(
      () => showToast({ tone: 'success', message: t('common.copied') }),
      showError,
    );
}
