import { convertToViewRect, HANDLE_IDS, isHandleVisible, type Viewport } from '@surimono/editor';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from '@/theme';
import { getFrameStyle } from './frameStyle';
import { SelectionHandle } from './SelectionHandle';
import type { CanvasFeedback } from './useGestureFeedback';

const EMPTY_FRAME = { x: 0, y: 0, w: 0, h: 0, rotation: 0 };

interface SelectionOutlineProps {
  feedback: CanvasFeedback;
  viewport: SharedValue<Viewport>;
}

/** The frame of the selection with its handles. The canvas's gesture handles their touches. */
export function SelectionOutline({
  feedback: { selectionFrame, handleIds },
  viewport,
}: SelectionOutlineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    ...getFrameStyle(selectionFrame.get() ?? EMPTY_FRAME, viewport.get()),
    opacity: selectionFrame.get() ? 1 : 0,
  }));
  const visibleIds = useDerivedValue(() => {
    const viewFrame = convertToViewRect(selectionFrame.get() ?? EMPTY_FRAME, viewport.get());
    const offeredIds = handleIds.get();
    return offeredIds.filter(handleId => isHandleVisible(handleId, offeredIds, viewFrame)).join();
  });
  return (
    <Animated.View
      role="img"
      aria-label={t('editor.selection.label')}
      style={[styles.frame, animatedStyle]}
    >
      <View style={styles.halo}>
        <View style={styles.line} />
      </View>
      {HANDLE_IDS.map(handleId => (
        <SelectionHandle key={handleId} handleId={handleId} visibleIds={visibleIds} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { position: 'absolute', left: 0, top: 0 },
  halo: { flex: 1, margin: -3, borderWidth: 1, borderColor: '#FFFFFF99' },
  line: { flex: 1, borderWidth: 2, borderColor: colors.accentFill },
}));
