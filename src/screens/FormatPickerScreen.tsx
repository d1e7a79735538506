import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { DigitalFormatGrid } from '@/components/formats/DigitalFormatGrid';
import { FormatListSkeleton } from '@/components/formats/FormatListSkeleton';
import { GoodsFormatList } from '@/components/formats/GoodsFormatList';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useCatalogLookup } from '@/hooks/useCatalogLookup';
import { useDesignCreation, type FormatChoice } from '@/hooks/useDesignCreation';
import { useShowError } from '@/hooks/useShowError';
import type { ScreenProps } from '@/navigation/routes';
import { useFormatsQuery } from '@/queries/formats';

const SEGMENTS = ['goods', 'digital'] as const;

export function FormatPickerScreen({ navigation, route }: ScreenProps<'FormatPicker'>) {
  const { sourceDesignId, productId } = route.params ?? {};
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('goods');
  const { createBlankDesign, createRefittedCopy } = useDesignCreation();
  const sourceDraft = useWorkspace()
    .designs.store.getState()
    .drafts.get(sourceDesignId ?? '');
  const sourceGoods = useCatalogLookup().findGoods(sourceDraft?.variantId ?? null);

  const creation = useMutation({
    mutationFn: async (choice: FormatChoice) =>
      sourceDesignId ? createRefittedCopy(sourceDesignId, choice) : createBlankDesign(choice),
    onSuccess: designId => navigation.replace('Editor', { designId }),
    onError: useShowError(),
  });

  function selectFormat(choice: FormatChoice) {
    if (creation.isIdle || creation.isError) {
      creation.mutate(choice);
    }
  }

  return (
    <Screen scroll title={t(sourceDesignId ? 'browse.formats.refitTitle' : 'browse.newDesign')}>
      {sourceDraft && <Notice message={t('browse.formats.refitMessage')} />}
      <SegmentedControl
        options={SEGMENTS.map(value => ({ value, label: t(`browse.formats.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      <QueryView query={useFormatsQuery()} skeleton={<FormatListSkeleton />}>
        {formats =>
          segment === 'goods' ? (
            <GoodsFormatList
              formats={formats}
              initialProductId={productId}
              preferredColour={sourceGoods?.variant.colour}
              onSelect={selectFormat}
            />
          ) : (
            <DigitalFormatGrid formats={formats} onSelect={selectFormat} />
          )
        }
      </QueryView>
    </Screen>
  );
}
