import { Progress, Stack } from '@mantine/core';
import { sharedAssetDetailsSchema, type StaffAssetQuery } from '@surimono/contracts/staff/assets';
import { useAssetUploads } from '../../hooks/useAssetUploads';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PublicationControl } from '../catalog/PublicationControl';
import { FileDropZone } from '../common/FileDropZone';
import { FormDrawer } from '../common/FormDrawer';
import { AssetDetailFields } from './AssetDetailFields';
import { UploadRow } from './UploadRow';

interface UploadDrawerProps extends Pick<StaffAssetQuery, 'kind' | 'source'> {
  collectionName: string;
  onClose(): void;
}

export function UploadDrawer({ kind, source, collectionName, onClose }: UploadDrawerProps) {
  const { t } = useLocale();
  const { uploads, pendingCount, submission, addFiles, updateUpload, removeUpload } =
    useAssetUploads(kind);
  const form = useSchemaForm(sharedAssetDetailsSchema, {
    state: 'published',
    source,
    tags: [],
    category: '',
    creator: '',
    license: '',
    provider: '',
    sourceUrl: '',
  });
  const isPhoto = kind === 'stockImage';
  const addedCount = uploads.filter(({ status }) => status === 'added').length;
  const totalCount = uploads.filter(({ status }) => status !== 'refused').length;
  const progressLabel = t('catalog.assets.progress', { addedCount, totalCount });
  return (
    <FormDrawer
      title={t('catalog.assets.addTo', { collectionName })}
      widthPx={640}
      form={form}
      mutation={submission}
      submitLabel={t('catalog.assets.submit', { count: pendingCount })}
      canSubmit={pendingCount > 0 && uploads.every(({ status }) => status !== 'checking')}
      hasUnsavedContent={addedCount < totalCount}
      secondaryAction={
        !submission.isIdle &&
        totalCount > 0 && (
          <Stack gap={2} flex={1} mr="md" fz="xs">
            {progressLabel}
            <Progress aria-label={progressLabel} value={(100 * addedCount) / totalCount} />
          </Stack>
        )
      }
      onClose={onClose}
    >
      <Stack gap="lg" inert={submission.isPending}>
        <FileDropZone
          multiple
          label={t('catalog.assets.drop')}
          hint={t(isPhoto ? 'catalog.assets.photoHint' : 'catalog.assets.svgHint')}
          accept={isPhoto ? '.jpg,.jpeg,.png,.webp,.heic' : '.svg'}
          onDrop={addFiles}
        />
        {uploads.length > 0 && (
          <Stack role="list" gap="sm">
            {uploads.map(upload => (
              <UploadRow
                key={upload.id}
                upload={upload}
                onChange={changes => updateUpload(upload.id, changes)}
                onRemove={() => removeUpload(upload.id)}
              />
            ))}
          </Stack>
        )}
        <AssetDetailFields kind={kind} form={form} />
        <PublicationControl form={form} isNew />
      </Stack>
    </FormDrawer>
  );
}
