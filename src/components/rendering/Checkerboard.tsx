import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

/** Fills its parent with the pattern that stands for transparency. */
export function Checkerboard() {
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.paper]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={16} height={16} patternUnits="userSpaceOnUse">
            <Path d="M0 0h8v16h8V8H0z" fill="#E2E1E4" />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ paper: { backgroundColor: '#FFFFFF' } });
