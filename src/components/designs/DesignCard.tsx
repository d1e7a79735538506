import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ArtworkTile, getTileAspectRatio } from '@/components/browse/ArtworkTile';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { useCatalogLookup } from '@/hooks/useCatalogLookup';
import { useLocale } from '@/i18n/useLocale';
import { useAppNavigation } from '@/navigation/routes';
import type { Draft } from '@/sync/draft';
import { createThemedStyles, radii, spacing } from '@/theme';
import { RenderedDesign } from './RenderedDesign';

/** How much of the square stage a digital design takes. */
const ARTWORK_PERCENT = 84;

interface DesignCardProps {
  draft: Draft;
  width?: number;
  onOpenMenu?(draft: Draft): void;
}

export function DesignCard({ draft, width, onOpenMenu }: DesignCardProps) {
  const { t } = useTranslation();
  const { getName, formatDateTime } = useLocale();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { findFormat, findGoods } = useCatalogLookup();
  const category = findGoods(draft.variantId)?.product ?? findFormat(draft.formatId);
  const widthPercent = draft.variantId
    ? 100
    : ARTWORK_PERCENT * Math.min(1, getTileAspectRatio(draft));
  const syncLabel = t(draft.refusal ? 'browse.designs.refused' : 'browse.designs.notSynced');
  const syncTone = draft.refusal ? 'danger' : 'muted';
  return (
    <View style={{ width }}>
      <Touchable
        aria-label={draft.title}
        accessibilityHint={draft.localDirty ? syncLabel : undefined}
        onPress={() => navigation.navigate('Editor', { designId: draft.id })}
      >
        <View style={styles.stage}>
          <ArtworkTile subject={draft} mediaRef={draft.thumbnailRef} width={`${widthPercent}%`}>
            <RenderedDesign key={draft.id} designId={draft.id} />
          </ArtworkTile>
          {draft.localDirty && (
            <View style={[styles.mark, styles.syncMark]}>
              <Icon icon={draft.refusal ? CloudAlert : CloudUpload} tone={syncTone} size={14} />
              <ThemedText variant="caption" tone={syncTone}>
                {syncLabel}
              </ThemedText>
            </View>
          )}
          {draft.favourite && (
            <View style={[styles.mark, styles.favouriteMark]}>
              <Icon icon={Heart} tone="accent" size={14} filled />
            </View>
          )}
        </View>
        <View style={onOpenMenu && styles.labelsBesideMenu}>
          <ThemedText variant="footnote" bold numberOfLines={1}>
            {draft.title}
          </ThemedText>
          <ThemedText variant="caption" tone="muted" numberOfLines={1}>
            {category && getName(category)}
          </ThemedText>
          {onOpenMenu && (
            <ThemedText variant="caption" tone="muted" numberOfLines={1}>
              {formatDateTime(draft.updatedAt)}
            </ThemedText>
          )}
        </View>
      </Touchable>
      {onOpenMenu && (
        <IconButton
          icon={Ellipsis}
          tone="muted"
          label={t('browse.designs.menu', { title: draft.title })}
          onPress={() => onOpenMenu(draft)}
          style={styles.menu}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stage: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 6,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceCard,
    boxShadow: `0 0 0 1px ${colors.surfaceControl}`,
  },
  mark: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceBase,
  },
  syncMark: { bottom: 6, left: 6, paddingHorizontal: spacing.sm },
  favouriteMark: { top: 6, right: 6 },
  labelsBesideMenu: { paddingRight: spacing.xxl },
  menu: { position: 'absolute', right: -6, bottom: spacing.xs },
}));
