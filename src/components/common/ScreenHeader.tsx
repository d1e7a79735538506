import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

export interface ScreenHeaderProps {
  title: ReactNode;
  leading: 'back' | 'close' | 'none';
  actions?: ReactNode;
}

export function ScreenHeader({ title, leading, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? ChevronLeft : X}
            iconSize={24}
            label={t(`common.${leading}`)}
            onPress={navigation.goBack}
          />
        )}
      </View>
      {typeof title === 'string' ? (
        <ThemedText role="heading" variant="headline" numberOfLines={1} style={styles.title}>
          {title}
        </ThemedText>
      ) : (
        title
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceControl,
    backgroundColor: colors.surfaceCard,
  },
  side: {
    flex: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
}));
