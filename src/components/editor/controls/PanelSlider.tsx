import { clampNumber } from '@surimono/document';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ThemedText } from '@/components/common/ThemedText';
import { usePlatform } from '@/contexts/PlatformContext';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { getSliderAccessibility } from './sliderAccessibility';
import { SliderThumb, THUMB_SIZE } from './SliderThumb';
import { useScrubGesture } from './useScrubGesture';

/** The number of screen reader swipes that cross the whole range. */
const ACCESSIBLE_STEP_COUNT = 20;

interface PanelSliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  /** Defaults to a hundredth of the range. */
  step?: number;
  /** Paints the track with a gradient instead of showing progress. */
  trackColors?: string[];
  formatValue?(value: number): string;
  onChange(value: number): void;
}

/** A labeled slider. The edits that `onChange` makes during one drag are one undo step. */
export function PanelSlider({
  label,
  value,
  minimum,
  maximum,
  step = (maximum - minimum) / 100,
  trackColors,
  formatValue = shownValue => String(Number(shownValue.toFixed(step < 1 ? 2 : 0))),
  onChange,
}: PanelSliderProps) {
  const styles = useStyles();
  const { LinearGradient } = usePlatform();
  const [width, handleLayout] = useLayoutWidth();
  const trackLength = Math.max(1, width - THUMB_SIZE);
  const range = maximum - minimum;

  function changeValue(rawValue: number) {
    const steppedValue = Number((Math.round(rawValue / step) * step).toFixed(6));
    onChange(clampNumber(steppedValue, minimum, maximum));
  }

  const gesture = useScrubGesture({
    axes: 'horizontal',
    onDrag: ({ x }) => changeValue(minimum + ((x - THUMB_SIZE / 2) / trackLength) * range),
  });
  const getOffset = (position: number) =>
    clampNumber((position - minimum) / range, 0, 1) * trackLength;
  const thumbOffset = getOffset(value);
  const zeroOffset = getOffset(0);

  return (
    <View style={styles.row}>
      <ThemedText
        aria-hidden
        variant="footnote"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </ThemedText>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...getSliderAccessibility({
            label,
            value: clampNumber(value, minimum, maximum),
            minimum,
            maximum,
            valueText: formatValue(value),
            onStep: direction =>
              changeValue(value + direction * Math.max(step, range / ACCESSIBLE_STEP_COUNT)),
          })}
          onLayout={handleLayout}
          style={styles.target}
        >
          {trackColors ? (
            <View style={styles.gradientTrack}>
              <LinearGradient
                colors={trackColors}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 0 }}
                style={StyleSheet.absoluteFill}
              />
            </View>
          ) : (
            <View style={styles.track}>
              <View
                style={[
                  styles.progress,
                  {
                    left: Math.min(zeroOffset, thumbOffset),
                    width: Math.abs(thumbOffset - zeroOffset),
                  },
                ]}
              />
            </View>
          )}
          <SliderThumb style={{ left: thumbOffset }} />
        </View>
      </GestureDetector>
      <ThemedText
        aria-hidden
        variant="footnote"
        tone="muted"
        tabular
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.value}
      >
        {formatValue(value)}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { width: 80 },
  value: { width: 58, textAlign: 'right' },
  target: { flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: {
    height: 4,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: `${colors.textMuted}55`,
  },
  progress: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accentFill },
  gradientTrack: {
    height: 14,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceControl,
  },
}));
