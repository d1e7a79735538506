import { clampNumber } from '@surimono/document';
import { colord, type HsvColor } from 'colord';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { usePlatform } from '@/contexts/PlatformContext';
import { radii } from '@/theme';
import { getSliderAccessibility } from './sliderAccessibility';
import { SliderThumb, THUMB_SIZE } from './SliderThumb';
import { useScrubGesture } from './useScrubGesture';

const HEIGHT = 96;
const ACCESSIBLE_STEP = 5;

interface ShadeAreaProps {
  color: HsvColor;
  onChange(shade: Pick<HsvColor, 's' | 'v'>): void;
}

/** Saturation from left to right and brightness from bottom to top, for one hue. */
export function ShadeArea({ color: { h, s, v }, onChange }: ShadeAreaProps) {
  const { t } = useTranslation();
  const { LinearGradient } = usePlatform();
  const [width, setWidth] = useState(1);
  const changeShade = (saturation: number, brightness: number) =>
    onChange({ s: clampNumber(saturation, 0, 100), v: clampNumber(brightness, 0, 100) });
  const gesture = useScrubGesture({
    axes: 'both',
    onDrag: ({ x, y }) => changeShade((x / width) * 100, (1 - y / HEIGHT) * 100),
  });
  const accessibility = getSliderAccessibility({
    label: t('editor.color.shade'),
    value: v,
    minimum: 0,
    maximum: 100,
    valueText: t('editor.color.shadeValue', {
      saturation: Math.round(s),
      brightness: Math.round(v),
    }),
    onStep: direction => changeShade(s, v + direction * ACCESSIBLE_STEP),
    extraActions: (['saturate', 'desaturate'] as const).map(name => ({
      name,
      label: t(`editor.color.${name}`),
      onActivate: () => changeShade(s + (name === 'saturate' ? 1 : -1) * ACCESSIBLE_STEP, v),
    })),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...accessibility} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <View style={styles.gradients}>
          <LinearGradient
            colors={['#FFFFFF', colord({ h, s: 100, v: 100 }).toHex()]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient colors={['#00000000', '#000000']} style={StyleSheet.absoluteFill} />
        </View>
        <SliderThumb
          color={colord({ h, s, v }).toHex()}
          style={{
            left: (s / 100) * width - THUMB_SIZE / 2,
            top: (1 - v / 100) * HEIGHT - THUMB_SIZE / 2,
          }}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  gradients: { height: HEIGHT, overflow: 'hidden', borderRadius: radii.control },
});
