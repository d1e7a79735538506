import { View } from 'react-native';
import { clampNumber } from '@surimono/document';
import { createThemedStyles, radii } from '@/theme';

interface ProgressMeterProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: 'accent' | 'success';
}

export function ProgressMeter({ fraction, label, tone = 'accent' }: ProgressMeterProps) {
  const styles = useStyles();
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, styles[tone], { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceControl,
  },
  bar: { height: 6, borderRadius: radii.pill },
  accent: { backgroundColor: colors.accentFill },
  success: { backgroundColor: colors.successText },
}));
