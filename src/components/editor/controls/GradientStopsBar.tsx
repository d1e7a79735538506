import { MAX_GRADIENT_STOP_COUNT, type GradientStop, type Point } from '@surimono/document';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/common/IconButton';
import { usePlatform } from '@/contexts/PlatformContext';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { insertStop, updateStop } from './fillEditing';
import { getSliderAccessibility } from './sliderAccessibility';
import { SliderThumb } from './SliderThumb';
import { useScrubGesture } from './useScrubGesture';
import { formatPercent } from './valueFormats';

const ACCESSIBLE_STEP = 0.05;

interface GradientStopsBarProps {
  stops: GradientStop[];
  selectedIndex: number;
  onSelect(index: number): void;
  onChange(stops: GradientStop[]): void;
}

/** The gradient with a draggable knob per stop, and buttons that add and remove stops. */
export function GradientStopsBar({
  stops,
  selectedIndex,
  onSelect,
  onChange,
}: GradientStopsBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { LinearGradient } = usePlatform();
  const [width, handleLayout] = useLayoutWidth();
  const touchedIndexRef = useRef(0);
  const trackLength = Math.max(1, width - TOUCH_TARGET_SIZE);
  const getOffset = ({ x }: Point) =>
    Math.round(((x - TOUCH_TARGET_SIZE / 2) / trackLength) * 100) / 100;

  function moveStop(index: number, offset: number) {
    onSelect(index);
    onChange(updateStop(stops, index, { offset }));
  }

  const gesture = useScrubGesture({
    axes: 'horizontal',
    onTouch(point) {
      const distances = stops.map(stop => Math.abs(stop.offset - getOffset(point)));
      const nearestDistance = Math.min(...distances);
      // Of stops that coincide, take the one that is free to move toward the middle.
      touchedIndexRef.current =
        getOffset(point) < 0.5
          ? distances.lastIndexOf(nearestDistance)
          : distances.indexOf(nearestDistance);
    },
    onDrag: point => moveStop(touchedIndexRef.current, getOffset(point)),
    onTap: () => onSelect(touchedIndexRef.current),
  });

  function addStop() {
    const result = insertStop(stops);
    onSelect(result.index);
    onChange(result.stops);
  }

  return (
    <View style={styles.row}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View onLayout={handleLayout} style={styles.target}>
          <View style={styles.track}>
            <LinearGradient
              colors={stops.map(stop => stop.color)}
              locations={stops.map(stop => stop.offset)}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={StyleSheet.absoluteFill}
            />
          </View>
          {stops.map(({ offset, color }, index) => (
            <View
              key={index}
              {...getSliderAccessibility({
                label: t('editor.fill.stop', { number: index + 1 }),
                value: offset,
                minimum: 0,
                maximum: 1,
                valueText: formatPercent(offset),
                onStep: direction => moveStop(index, offset + direction * ACCESSIBLE_STEP),
                extraActions: [
                  {
                    name: 'activate',
                    label: t('common.select'),
                    onActivate: () => onSelect(index),
                  },
                ],
              })}
              style={[styles.stop, { left: offset * trackLength }]}
            >
              <SliderThumb color={color} style={index === selectedIndex && styles.selectedThumb} />
            </View>
          ))}
        </View>
      </GestureDetector>
      <IconButton
        icon={Minus}
        variant="tonal"
        label={t('editor.fill.removeStop')}
        disabled={stops.length <= 2}
        onPress={() => onChange(stops.filter((_, index) => index !== selectedIndex))}
      />
      <IconButton
        icon={Plus}
        variant="tonal"
        label={t('editor.fill.addStop')}
        disabled={stops.length >= MAX_GRADIENT_STOP_COUNT}
        onPress={addStop}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  target: { flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: {
    height: 20,
    marginHorizontal: TOUCH_TARGET_SIZE / 2 - spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceControl,
  },
  stop: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedThumb: { transform: [{ scale: 1.2 }], boxShadow: `0 0 0 2px ${colors.accentFill}` },
}));
