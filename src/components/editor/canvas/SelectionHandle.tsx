import { HANDLE_DIRECTIONS, ROTATE_HANDLE_OFFSET_DP, type HandleId } from '@surimono/editor';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { radii } from '@/theme';
import { HANDLE_COLOR, HANDLE_ICON_COLOR, HANDLE_SHADOW } from './overlayColors';

function getHandleSize(handleId: HandleId) {
  const { x, y } = HANDLE_DIRECTIONS[handleId];
  if (handleId === 'rotate') {
    return { width: 26, height: 26 };
  }
  if (x === 0) {
    return { width: 18, height: 6 };
  }
  return y === 0 ? { width: 6, height: 18 } : { width: 12, height: 12 };
}

/** Centers a handle on its point of the parent frame. */
function getHandleLayout(handleId: HandleId): ViewStyle {
  const { x, y } = HANDLE_DIRECTIONS[handleId];
  const { width, height } = getHandleSize(handleId);
  return {
    width,
    height,
    left: `${(x + 1) * 50}%`,
    top: `${(y + 1) * 50}%`,
    marginLeft: -width / 2,
    marginTop: -height / 2 + (handleId === 'rotate' ? ROTATE_HANDLE_OFFSET_DP : 0),
  };
}

interface SelectionHandleProps {
  handleId: HandleId;
  /** Comma-separated, because a shared value notifies only when a primitive changes. */
  visibleIds: DerivedValue<string>;
}

export function SelectionHandle({ handleId, visibleIds }: SelectionHandleProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: visibleIds.get().split(',').includes(handleId) ? 1 : 0,
  }));
  return (
    <Animated.View aria-hidden style={[styles.handle, getHandleLayout(handleId), animatedStyle]}>
      {handleId === 'rotate' && <RotateCw size={14} color={HANDLE_ICON_COLOR} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: HANDLE_COLOR,
    boxShadow: HANDLE_SHADOW,
  },
});
