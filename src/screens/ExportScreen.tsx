import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorView } from '@/components/common/ErrorView';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { CreditLines } from '@/components/export/CreditLines';
import { ExportActions } from '@/components/export/ExportActions';
import { ExportOptions } from '@/components/export/ExportOptions';
import { ExportPreview } from '@/components/export/ExportPreview';
import type { ScreenProps } from '@/navigation/routes';
import { useDesignQuery } from '@/queries/designs';
import type { ExportSettings } from '@/rendering/DesignRenderer';
import { radii, TOUCH_TARGET_SIZE } from '@/theme';

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const { t } = useTranslation();
  const { data: design, error, refetch } = useDesignQuery(route.params.designId);
  const [settings, setSettings] = useState<ExportSettings>({ format: 'png', transparent: false });
  return (
    <Screen
      scroll
      title={t('output.title')}
      footer={
        design && (
          <ExportActions
            document={design.document}
            title={design.draft.title}
            settings={settings}
          />
        )
      }
    >
      {design ? (
        <>
          <ExportPreview document={design.document} settings={settings} />
          <ExportOptions settings={settings} onChange={setSettings} />
          <CreditLines document={design.document} />
        </>
      ) : error ? (
        <ErrorView error={error} onRetry={refetch} />
      ) : (
        <>
          <Skeleton height={320} radius={radii.card} />
          <Skeleton height={TOUCH_TARGET_SIZE} />
        </>
      )}
    </Screen>
  );
}
