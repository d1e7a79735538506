import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { createThemedStyles, MAX_CONTENT_WIDTH, spacing } from '@/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Puts the children in a padded, scrolling column. Otherwise they fill the screen. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** The frame of a screen: header, safe areas and keyboard avoidance. Without `title` it has no header or top inset. */
export function Screen({
  title,
  leading,
  actions,
  scroll,
  scrollRef,
  footer,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = useIsKeyboardVisible() || isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {title !== undefined && (
        <ScreenHeader
          title={title}
          leading={leading ?? (isTab ? 'none' : 'back')}
          actions={actions}
        />
      )}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.scrollContent,
            { paddingBottom: contentInset + spacing.xl },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surfaceBase },
  body: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  scrollContent: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceControl,
    backgroundColor: colors.surfaceCard,
  },
  footerContent: { gap: spacing.sm },
}));
