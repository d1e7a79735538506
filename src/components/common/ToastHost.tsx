import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type Toast } from '@/contexts/ToastContext';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Notice } from './Notice';

const HEADER_CLEARANCE = 60;
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

/** Provides `useShowToast`, and shows the latest toast below the screen header. */
export function ToastHost({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const hasShortDuration = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(
      () => setToast(null),
      hasShortDuration ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const action = toast?.action && {
    label: toast.action.label,
    onPress() {
      setToast(null);
      toast.action?.onPress();
    },
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.position, { top: insets.top + HEADER_CLEARANCE }]}>
          <Notice tone={toast.tone} message={toast.message} action={action} style={styles.toast} />
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  position: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceCard,
    boxShadow: '0 6px 24px #00000047',
  },
}));
