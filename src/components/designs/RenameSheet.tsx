import { zodResolver } from '@hookform/resolvers/zod';
import { designTitleSchema, MAX_TITLE_LENGTH } from '@surimono/contracts/designs';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { Sheet } from '@/components/common/Sheet';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Draft } from '@/sync/draft';

const renameSchema = z.object({ title: designTitleSchema.min(1) });

export function RenameSheet({
  draft,
  visible,
  onClose,
}: {
  draft: Draft;
  visible: boolean;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { designs } = useWorkspace();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameSchema),
    values: { title: draft.title },
  });
  const submitForm = handleSubmit(values => {
    designs.updateDesign(draft.id, values);
    onClose();
  });
  return (
    <Sheet
      visible={visible}
      title={t('browse.designs.rename')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="title"
        label={t('browse.designs.name')}
        errorMessage={t('browse.designs.nameError', { maximum: MAX_TITLE_LENGTH })}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
