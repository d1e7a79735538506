import { containsJapanese } from '@surimono/contracts/kana';
import { formatJpy } from '@surimono/contracts/pricing';
import type { TemplateDetail } from '@surimono/contracts/templates';
import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { IconButton } from '@/components/common/IconButton';
import { ImageGallery } from '@/components/common/ImageGallery';
import { StatusPill } from '@/components/common/StatusPill';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { useCatalogLookup } from '@/hooks/useCatalogLookup';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useLocale } from '@/i18n/useLocale';
import { useAppNavigation } from '@/navigation/routes';
import { useFavouriteTemplates } from '@/queries/favourites';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { ArtworkTile, getTileAspectRatio } from './ArtworkTile';
import { TemplateCard } from './TemplateCard';
import { getRowTileWidth, TileRow } from './TileRow';

const PREVIEW_HEIGHT_FRACTION = 0.52;

export function TemplateOverview({ template }: { template: TemplateDetail }) {
  const { t } = useTranslation();
  const { language, selectText, getName } = useLocale();
  const navigation = useAppNavigation();
  const { findFormat, findGoods } = useCatalogLookup();
  const favourites = useFavouriteTemplates();
  const [width, handleLayout] = useLayoutWidth();
  const maxPreviewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  const [isZoomed, setIsZoomed] = useState(false);

  const title = selectText(template.title, template.titleJa);
  const format = findFormat(template.formatId);
  const goods = findGoods(template.variantId);
  const isFavourite = favourites.templates.some(({ id }) => id === template.id);
  const tags = template.tags.filter(tag => containsJapanese(tag) === (language === 'ja'));
  const previewWidth = Math.min(
    width - 2 * spacing.lg,
    maxPreviewHeight * getTileAspectRatio(template),
  );

  return (
    <ScrollView onLayout={handleLayout} contentContainerStyle={styles.content}>
      <Touchable
        aria-label={t('browse.template.zoom')}
        onPress={() => setIsZoomed(true)}
        style={styles.preview}
      >
        {previewWidth > 0 && (
          <ArtworkTile
            subject={template}
            mediaRef={template.previewPath}
            rendition="proxy"
            placeholderColor={template.dominantColor}
            width={previewWidth}
          />
        )}
      </Touchable>
      <View style={styles.summary}>
        <View style={styles.labels}>
          <ThemedText role="heading" variant="title">
            {title}
          </ThemedText>
          <View style={styles.pills}>
            {goods ? (
              <>
                <StatusPill
                  tone="accent"
                  label={`${getName(goods.product)} ${selectText(goods.variant.sizeLabel, goods.variant.sizeLabelJa)}`}
                />
                <StatusPill label={formatJpy(goods.variant.unitPriceJpy)} />
              </>
            ) : (
              <>
                {format && <StatusPill tone="accent" label={getName(format)} />}
                <StatusPill
                  label={t('browse.formats.pixelSize', {
                    width: template.widthPx,
                    height: template.heightPx,
                  })}
                />
              </>
            )}
          </View>
        </View>
        <IconButton
          icon={Heart}
          variant="tonal"
          tone={isFavourite ? 'accent' : 'primary'}
          iconFilled={isFavourite}
          label={t(
            isFavourite ? 'browse.template.removeFavourite' : 'browse.template.addFavourite',
          )}
          onPress={() => favourites.setFavourite(template, !isFavourite)}
        />
      </View>
      <ChipRow>
        {tags.map(tag => (
          <Chip
            key={tag}
            label={tag}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Home', params: { searchText: tag } })
            }
          />
        ))}
      </ChipRow>
      <TileRow
        title={t('browse.template.similar')}
        items={template.similar}
        renderItem={similar => <TemplateCard template={similar} width={getRowTileWidth(similar)} />}
      />
      {isZoomed && (
        <ImageGallery
          images={[
            {
              ...template,
              mediaRef: template.previewPath,
              label: title,
              backgroundColor: goods?.variant.colourHex.slice(0, 7),
            },
          ]}
          onClose={() => setIsZoomed(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingVertical: spacing.lg },
  preview: { minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  labels: { flex: 1, gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
