import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

export const THUMB_SIZE = 24;

/** The knob of a slider. `style` positions its top left corner. */
export function SliderThumb({
  color = '#FFFFFF',
  style,
}: {
  color?: string;
  style: StyleProp<ViewStyle>;
}) {
  return <View style={[styles.thumb, { backgroundColor: color }, style]} />;
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    boxShadow: '0 0 0 1px #00000026, 0 1px 4px #0000004D',
    pointerEvents: 'none',
  },
});
