import { clampNumber, getFrameCorners, getPointBounds } from '@surimono/document';
import { convertToViewRect, getHandlePosition } from '@surimono/editor';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '@/components/common/IconButton';
import { useEditor } from '@/contexts/EditorContext';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { SelectionMenu } from './SelectionMenu';
import type { CanvasViewport } from './useCanvasViewport';
import type { CanvasFeedback } from './useGestureFeedback';

const UNLOCKED_ACTION_COUNT = 4;
/** Leaves the handles' touch areas free. */
const SELECTION_GAP = 22;
const EDGE_MARGIN = spacing.sm;
const HIDDEN_STYLE = {
  opacity: 0,
  transform: [{ translateX: 0 }, { translateY: -TOUCH_TARGET_SIZE }],
};

interface SelectionActionsProps {
  isLocked: boolean;
  feedback: CanvasFeedback;
  view: CanvasViewport;
}

/** The bar that floats above the selection, or below it if it does not fit above. */
export function SelectionActions({
  isLocked,
  feedback: { selectionFrame, activeGesture },
  view: { viewport, viewSize },
}: SelectionActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useEditor();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const barWidth = (isLocked ? 1 : UNLOCKED_ACTION_COUNT) * TOUCH_TARGET_SIZE;

  const animatedStyle = useAnimatedStyle(() => {
    const frame = selectionFrame.get();
    if (!frame || activeGesture.get()) {
      return HIDDEN_STYLE;
    }
    const { width, height } = viewSize.get();
    const viewFrame = convertToViewRect(frame, viewport.get());
    const { x, y, w, h } = getPointBounds([
      ...getFrameCorners(viewFrame),
      getHandlePosition('rotate', viewFrame),
    ]);
    const maxTop = height - TOUCH_TARGET_SIZE - EDGE_MARGIN;
    const topAbove = y - SELECTION_GAP - TOUCH_TARGET_SIZE;
    const topBelow = y + h + SELECTION_GAP;
    const top = topAbove < EDGE_MARGIN && topBelow <= maxTop ? topBelow : topAbove;
    return {
      opacity: 1,
      transform: [
        {
          translateX: clampNumber(
            x + (w - barWidth) / 2,
            EDGE_MARGIN,
            width - barWidth - EDGE_MARGIN,
          ),
        },
        { translateY: clampNumber(top, EDGE_MARGIN, maxTop) },
      ],
    };
  });

  return (
    <>
      <Animated.View style={[styles.bar, animatedStyle]}>
        {isLocked ? (
          <IconButton
            icon={Lock}
            tone="accent"
            iconSize={20}
            label={t('editor.selection.unlock')}
            onPress={() => editor.updateSelection({ locked: false })}
          />
        ) : (
          <>
            <IconButton
              icon={CopyPlus}
              iconSize={20}
              label={t('editor.selection.duplicate')}
              onPress={() => editor.duplicateSelection()}
            />
            <IconButton
              icon={LockOpen}
              iconSize={20}
              label={t('editor.selection.lock')}
              onPress={() => editor.updateSelection({ locked: true })}
            />
            <IconButton
              icon={Trash2}
              iconSize={20}
              label={t('common.delete')}
              onPress={() => editor.removeSelection()}
            />
            <IconButton
              icon={Ellipsis}
              iconSize={20}
              label={t('editor.selection.more')}
              onPress={() => setIsMenuVisible(true)}
            />
          </>
        )}
      </Animated.View>
      <SelectionMenu visible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: 0,
    top: 0,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceBase,
    boxShadow: `0 0 0 1px ${colors.textPrimary}1F, 0 2px 10px #00000033`,
  },
}));
