import { CloseButton, Group, Loader, Stack, Text, TextInput } from '@mantine/core';
import { Check } from 'lucide-react';
import type { AssetUpload } from '../../hooks/useAssetUploads';
import { useLocale } from '../../hooks/useLocale';
import { useObjectUrl } from '../../hooks/useObjectUrl';
import { ErrorNotice } from '../common/ErrorNotice';
import { Picture } from '../common/Picture';
import { StatusPill } from '../common/StatusPill';
import { PaletteSwatches } from './PaletteSwatches';

interface UploadRowProps {
  upload: AssetUpload;
  onChange(changes: Partial<AssetUpload>): void;
  onRemove(): void;
}

export function UploadRow({ upload, onChange, onRemove }: UploadRowProps) {
  const { t } = useLocale();
  const { file, status, palette, error } = upload;
  const isBusy = status === 'checking' || status === 'uploading';
  return (
    <Group
      role="listitem"
      aria-label={file.name}
      aria-busy={isBusy}
      align="start"
      gap="sm"
      wrap="nowrap"
    >
      <Picture url={useObjectUrl(upload.previewImage)} style={{ width: 68, padding: 6 }} />
      <Stack gap={4} flex={1} miw={0}>
        <Group gap="xs" wrap="nowrap" h={28}>
          <Text size="xs" c="dimmed" mr="auto" truncate>
            {file.name}
          </Text>
          {palette && <PaletteSwatches palette={palette} maxCount={12} />}
          {isBusy && <Loader size={16} />}
          {status === 'added' && (
            <StatusPill label={t('catalog.assets.added')} tone="success" icon={Check} />
          )}
          {!isBusy && status !== 'added' && (
            <CloseButton aria-label={t('common.remove', { name: file.name })} onClick={onRemove} />
          )}
        </Group>
        {status !== 'refused' && (
          <Group gap="xs" grow>
            {(['name', 'nameJa'] as const).map(field => (
              <TextInput
                key={field}
                aria-label={t(`catalog.${field}`)}
                placeholder={t(`catalog.${field}`)}
                readOnly={status === 'added'}
                value={upload[field]}
                onChange={event => onChange({ [field]: event.currentTarget.value })}
              />
            ))}
          </Group>
        )}
        <ErrorNotice error={error} />
      </Stack>
    </Group>
  );
}
