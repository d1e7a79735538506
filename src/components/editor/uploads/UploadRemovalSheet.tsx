import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useShowError } from '@/hooks/useShowError';
import { useRemoveLibraryImage, type LibraryImage } from '@/queries/uploads';

interface UploadRemovalSheetProps {
  image: LibraryImage | null;
  onClose(): void;
}

export function UploadRemovalSheet({ image, onClose }: UploadRemovalSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showError = useShowError();
  const removal = useRemoveLibraryImage();
  const refusal = image?.entry?.refusal;
  return (
    <ConfirmationSheet
      destructive
      visible={image !== null}
      title={t(refusal ? 'images.phases.refused' : 'images.library.removeTitle')}
      message={refusal ? getErrorMessage(refusal) : t('images.library.removeMessage')}
      confirmLabel={t('images.library.remove')}
      loading={removal.isPending}
      onConfirm={() => image && removal.mutate(image, { onError: showError, onSettled: onClose })}
      onClose={onClose}
    />
  );
}
