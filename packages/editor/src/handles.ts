import {
  getCenter,
  isPointInFrame,
  rotatePoint,
  type Frame,
  type Layer,
  type Point,
} from '@surimono/document';

/** Each handle's direction from the center of the unrotated frame. */
export const HANDLE_DIRECTIONS = {
  topLeft: { x: -1, y: -1 },
  topRight: { x: 1, y: -1 },
  bottomRight: { x: 1, y: 1 },
  bottomLeft: { x: -1, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  top: { x: 0, y: -1 },
  bottom: { x: 0, y: 1 },
  rotate: { x: 0, y: 1 },
} as const;

export type HandleId = keyof typeof HANDLE_DIRECTIONS;

export const HANDLE_IDS = Object.keys(HANDLE_DIRECTIONS) as HandleId[];

/** The distance from the frame's bottom edge to the center of the rotate handle. */
export const ROTATE_HANDLE_OFFSET_DP = 40;
const HANDLE_RADIUS_DP = 22;
/** A shorter side cannot fit three handles. */
const MIN_FULL_SIDE_DP = 48;

const CORNER_HANDLES: HandleId[] = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

export function isCornerHandle(handleId: HandleId): boolean {
  return CORNER_HANDLES.includes(handleId);
}

function listSideHandles(layer: Layer): HandleId[] {
  if (layer.type === 'text' && layer.sizing !== 'shrink') {
    if (layer.writingMode === 'vertical') {
      return ['top', 'bottom'];
    }
    return layer.arc === 0 ? ['left', 'right'] : [];
  }
  return layer.type === 'shape' && layer.shape === 'qrCode'
    ? []
    : ['left', 'right', 'top', 'bottom'];
}

/** Returns the handles that a selection of `layers` offers. */
export function listHandles(layers: readonly Layer[]): HandleId[] {
  const [layer] = layers;
  if (!layer || layers.some(member => member.locked)) {
    return [];
  }
  if (layers.length > 1) {
    return [...CORNER_HANDLES, 'rotate'];
  }
  if (layer.type === 'shape' && layer.shape === 'line') {
    return ['left', 'right', 'rotate'];
  }
  return [...CORNER_HANDLES, ...listSideHandles(layer), 'rotate'];
}

/** Tests whether a frame of this size on screen can fit one of its `handleIds`. */
export function isHandleVisible(
  handleId: HandleId,
  handleIds: readonly HandleId[],
  viewFrame: Frame,
): boolean {
  'worklet';
  if (!handleIds.includes(handleId)) {
    return false;
  }
  const isNarrow = viewFrame.w < MIN_FULL_SIDE_DP;
  const isShort = viewFrame.h < MIN_FULL_SIDE_DP;
  if ((!isNarrow && !isShort) || !handleIds.includes('topLeft')) {
    return true;
  }
  const farSide = isShort ? 'right' : 'bottom';
  const farHandle = isNarrow !== isShort && handleIds.includes(farSide) ? farSide : 'bottomRight';
  return handleId === 'topLeft' || handleId === farHandle || handleId === 'rotate';
}

/** Returns the point of `frame` in `direction` from its center, `outset` beyond its edge. */
export function getFramePoint(frame: Frame, direction: Point, outset = 0): Point {
  'worklet';
  const center = getCenter(frame);
  const point = {
    x: center.x + direction.x * (frame.w / 2 + outset),
    y: center.y + direction.y * (frame.h / 2 + outset),
  };
  return rotatePoint(point, center, frame.rotation);
}

export function getHandlePosition(handleId: HandleId, viewFrame: Frame): Point {
  'worklet';
  const outset = handleId === 'rotate' ? ROTATE_HANDLE_OFFSET_DP : 0;
  return getFramePoint(viewFrame, HANDLE_DIRECTIONS[handleId], outset);
}

/** Returns the nearest handle within reach. Inside a small frame the reach shrinks, to allow a move. */
export function findHandleAtPoint(
  viewPoint: Point,
  handleIds: readonly HandleId[],
  viewFrame: Frame,
): HandleId | undefined {
  let nearestId: HandleId | undefined;
  let nearestDistance = isPointInFrame(viewPoint, viewFrame)
    ? Math.min(HANDLE_RADIUS_DP, Math.max(viewFrame.w, viewFrame.h) / 6)
    : HANDLE_RADIUS_DP;
  for (const handleId of handleIds) {
    const position = getHandlePosition(handleId, viewFrame);
    const distance = Math.hypot(position.x - viewPoint.x, position.y - viewPoint.y);
    if (distance <= nearestDistance && isHandleVisible(handleId, handleIds, viewFrame)) {
      nearestId = handleId;
      nearestDistance = distance;
    }
  }
  return nearestId;
}
