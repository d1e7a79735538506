import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_CONTENT_WIDTH, MOTION_DURATION_MS, radii, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

interface SheetProps {
  visible: boolean;
  title: string;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** `padded` and `flush` scroll; `fill` gives a list that scrolls by itself a tall, fixed area. */
  layout?: 'padded' | 'flush' | 'fill';
  onClose(): void;
  /** Runs once the sheet is gone. iOS cannot present another sheet or a picker before then. */
  onDismissed?(): void;
}

const SLIDE_IN = {
  animationName: {
    from: { transform: [{ translateY: 80 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: MOTION_DURATION_MS,
  animationTimingFunction: 'ease-out',
} as const;

export function Sheet(props: PropsWithChildren<SheetProps>) {
  const { visible, onClose, onDismissed } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reducesMotion = useReducedMotion();

  // The last visible content stays on screen while the sheet fades out.
  const [shownProps, setShownProps] = useState(props);
  if (visible && shownProps !== props) {
    setShownProps(props);
  }
  const { title, footer, layout = 'padded', children } = shownProps;

  // Modal has no onDismiss event on Android.
  const wasVisibleRef = useRef(visible);
  const reportDismissal = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisibleRef.current && !visible) {
      reportDismissal();
    }
    wasVisibleRef.current = visible;
  }, [visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={visible}
      animationType={reducesMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.position, { paddingTop: insets.top + spacing.xxl }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              layout === 'fill' && styles.fill,
              { paddingBottom: Math.max(insets.bottom, spacing.lg) },
              !reducesMotion && SLIDE_IN,
            ]}
          >
            <View style={styles.header}>
              <ThemedText role="heading" variant="headline" numberOfLines={2} style={styles.fill}>
                {title}
              </ThemedText>
              <IconButton icon={X} tone="muted" label={t('common.close')} onPress={onClose} />
            </View>
            {layout === 'fill' ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={layout === 'padded' && styles.padded}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  position: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceCard,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
