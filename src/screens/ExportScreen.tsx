import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorView } from '@/components/common/ErrorView';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { CreditLines } from '@/components/export/CreditLines';
import { ExportActions } from '@/components/export/ExportActions';
import { ExportOptions } from '@/components/export/ExportOptions';
import { ExportPreview } from '@/components/export/ExportPreview';
import { fillEmptyBackground, useProductColor } from '@/hooks/useProductColor';
import type { ScreenProps } from '@/navigation/routes';
import { useDesignQuery } from '@/queries/designs';
import type { ExportSettings } from '@/rendering/DesignRenderer';
import { radii, TOUCH_TARGET_SIZE } from '@/theme';

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const { t } = useTranslation();
  const { data: design, error, refetch } = useDesignQuery(route.params.designId);
  const [settings, setSettings] = useState<ExportSettings>({ format: 'png', transparent: false });
  const productColor = useProductColor()(design?.draft.variantId ?? null);
  const storedDocument = design?.document;
  const document = useMemo(
    () => storedDocument && fillEmptyBackground(storedDocument, productColor),
    [storedDocument, productColor],
  );
  return (
    <Screen
      scroll
      title={t('output.title')}
      footer={
        design &&
        document && (
          <ExportActions document={document} title={design.draft.title} settings={settings} />
        )
      }
    >
      {document ? (
        <>
          <ExportPreview document={document} settings={settings} />
          <ExportOptions settings={settings} onChange={setSettings} />
          <CreditLines document={document} />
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
