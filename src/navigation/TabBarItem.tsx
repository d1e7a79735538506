import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles, radii, spacing } from '@/theme';
import type { TabRoutes } from './routes';

const ICONS = {
  Home: House,
  MyDesigns: LayoutGrid,
  Cart: ShoppingCart,
  Chat: MessageCircle,
  Account: CircleUser,
};
const MAX_BADGE_COUNT = 99;

interface TabBarItemProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  useBadgeCount?(): number;
  onPress(): void;
}

export function TabBarItem({
  name,
  isSelected,
  useBadgeCount = () => 0,
  onPress,
}: TabBarItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgeCount = useBadgeCount();
  const label = t(`common.tabs.${name}`);
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      onPress={onPress}
      style={styles.item}
    >
      <View>
        <Icon icon={ICONS[name]} tone={tone} size={24} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <ThemedText variant="caption" tone="onAccent" bold centered maxFontSizeMultiplier={1}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </ThemedText>
          </View>
        )}
      </View>
      <ThemedText
        variant="caption"
        tone={tone}
        bold={isSelected}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { letterSpacing: -0.4 },
  badge: {
    position: 'absolute',
    top: -5,
    right: -10,
    minWidth: 17,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
  },
}));
