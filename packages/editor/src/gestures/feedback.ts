import {
  clampNumber,
  getCenter,
  getFrameBounds,
  normalizeDegrees,
  rotatePoint,
  type Frame,
  type Point,
} from '@surimono/document';
import { getFramePoint } from '../handles';
import { findSnap, findSnapAngle, getRectLines, SNAP_DISTANCE_DP } from '../snapping';
import { clampViewport, convertToDocumentPoint, type Viewport } from '../viewport';
import { getAngle, getDistance, getMidpoint, getPinchFactor, subtractPoints } from './pointers';
import type { GestureFeedback, LayerGesture, Pointers, Similarity, ViewportGesture } from './types';

// A worklet captures the functions that it calls when it is defined, so callees come first.

const MIN_SIDE_DP = 12;
const MIN_RESIZED_SIDE_DP = 2;
/** A handle that moves almost parallel to a line does not snap to it. */
const MIN_SNAP_SLOPE = 0.2;

function transformFrame(frame: Frame, { origin, factor, degrees, offset }: Similarity): Frame {
  'worklet';
  const arm = subtractPoints(getCenter(frame), origin);
  const scaledCenter = { x: origin.x + arm.x * factor, y: origin.y + arm.y * factor };
  const center = rotatePoint(scaledCenter, origin, degrees);
  const w = frame.w * factor;
  const h = frame.h * factor;
  return {
    x: center.x + offset.x - w / 2,
    y: center.y + offset.y - h / 2,
    w,
    h,
    rotation: normalizeDegrees(frame.rotation + degrees),
  };
}

function createFeedback(frame: Frame, change: Partial<Similarity>): GestureFeedback {
  'worklet';
  const transform = {
    origin: getCenter(frame),
    factor: 1,
    degrees: 0,
    offset: { x: 0, y: 0 },
    ...change,
  };
  return {
    transform,
    frame: transformFrame(frame, transform),
    guideX: null,
    guideY: null,
    snappedAngle: null,
  };
}

/** Returns how far the fingers have moved, in document pixels. */
function getDragOffset({ startPointers, viewport }: LayerGesture, pointers: Pointers): Point {
  'worklet';
  const { x, y } = subtractPoints(getMidpoint(pointers), getMidpoint(startPointers));
  return { x: x / viewport.scale, y: y / viewport.scale };
}

function clampFactor({ frame, viewport, maxSidePx }: LayerGesture, factor: number): number {
  'worklet';
  const longerSide = Math.max(frame.w, frame.h);
  const minFactor = Math.min(1, MIN_SIDE_DP / viewport.scale / longerSide);
  return clampNumber(factor, minFactor, Math.max(1, maxSidePx / longerSide));
}

/** Projects the drag on the axis from the opposite handle, and snaps the dragged handle to a line. */
function dragHandle(gesture: LayerGesture, pointers: Pointers) {
  'worklet';
  const { frame, direction, snapLines, viewport } = gesture;
  const origin = getFramePoint(frame, { x: -direction.x, y: -direction.y });
  const handle = getFramePoint(frame, direction);
  const startLength = getDistance(origin, handle);
  const unit = { x: (handle.x - origin.x) / startLength, y: (handle.y - origin.y) / startLength };
  const drag = getDragOffset(gesture, pointers);
  const length = startLength + drag.x * unit.x + drag.y * unit.y;
  const findAxisSnap = (axis: 'x' | 'y') => {
    const slope = Math.abs(unit[axis]);
    const tolerance = slope < MIN_SNAP_SLOPE ? 0 : (SNAP_DISTANCE_DP / viewport.scale) * slope;
    return findSnap([origin[axis] + unit[axis] * length], snapLines[axis], tolerance);
  };
  const snapX = findAxisSnap('x');
  const snapY = snapX ? null : findAxisSnap('y');
  const snappedLength =
    length + (snapX ? snapX.offset / unit.x : 0) + (snapY ? snapY.offset / unit.y : 0);
  return {
    origin,
    unit,
    startLength,
    length: snappedLength,
    guides: { guideX: snapX?.line ?? null, guideY: snapY?.line ?? null },
  };
}

function getMoveFeedback(gesture: LayerGesture, pointers: Pointers): GestureFeedback {
  'worklet';
  const { frame, snapLines, viewport } = gesture;
  const drag = getDragOffset(gesture, pointers);
  const lines = getRectLines(
    getFrameBounds({ ...frame, x: frame.x + drag.x, y: frame.y + drag.y }),
  );
  const tolerance = SNAP_DISTANCE_DP / viewport.scale;
  const snapX = findSnap(lines.x, snapLines.x, tolerance);
  const snapY = findSnap(lines.y, snapLines.y, tolerance);
  const offset = { x: drag.x + (snapX?.offset ?? 0), y: drag.y + (snapY?.offset ?? 0) };
  return {
    ...createFeedback(frame, { offset }),
    guideX: snapX?.line ?? null,
    guideY: snapY?.line ?? null,
  };
}

function getScaleFeedback(gesture: LayerGesture, pointers: Pointers): GestureFeedback {
  'worklet';
  const { origin, startLength, length, guides } = dragHandle(gesture, pointers);
  const factor = clampFactor(gesture, length / startLength);
  return { ...createFeedback(gesture.frame, { origin, factor }), ...guides };
}

function getResizeFeedback(gesture: LayerGesture, pointers: Pointers): GestureFeedback {
  'worklet';
  const { frame, direction, viewport, maxSidePx } = gesture;
  const { origin, unit, length, guides } = dragHandle(gesture, pointers);
  const side = clampNumber(length, MIN_RESIZED_SIDE_DP / viewport.scale, maxSidePx);
  const w = direction.x === 0 ? frame.w : side;
  const h = direction.y === 0 ? frame.h : side;
  const x = origin.x + (unit.x * side - w) / 2;
  const y = origin.y + (unit.y * side - h) / 2;
  return {
    ...createFeedback(frame, {}),
    ...guides,
    frame: { x, y, w, h, rotation: frame.rotation },
  };
}

function createRotatedFeedback(
  frame: Frame,
  degrees: number,
  change: Partial<Similarity>,
): GestureFeedback {
  'worklet';
  const snappedAngle = findSnapAngle(frame.rotation + normalizeDegrees(degrees));
  const snappedDegrees = snappedAngle === null ? degrees : snappedAngle - frame.rotation;
  return { ...createFeedback(frame, { ...change, degrees: snappedDegrees }), snappedAngle };
}

function getRotateFeedback(gesture: LayerGesture, pointers: Pointers): GestureFeedback {
  'worklet';
  const { frame, startPointers, viewport } = gesture;
  const center = getCenter(frame);
  const degrees =
    getAngle(center, convertToDocumentPoint(pointers.first, viewport)) -
    getAngle(center, convertToDocumentPoint(startPointers.first, viewport));
  return createRotatedFeedback(frame, degrees, {});
}

function getPinchFeedback(gesture: LayerGesture, pointers: Pointers): GestureFeedback {
  'worklet';
  const { frame, startPointers, viewport, initialOffset } = gesture;
  const focus = convertToDocumentPoint(getMidpoint(startPointers), viewport);
  const drag = getDragOffset(gesture, pointers);
  const degrees =
    getAngle(pointers.first, pointers.second) - getAngle(startPointers.first, startPointers.second);
  return createRotatedFeedback(frame, degrees, {
    origin: subtractPoints(focus, initialOffset),
    factor: clampFactor(gesture, getPinchFactor(startPointers, pointers)),
    offset: { x: initialOffset.x + drag.x, y: initialOffset.y + drag.y },
  });
}

/** Evaluates a layer gesture. The result depends only on where the fingers began and where they are. */
export function getGestureFeedback(gesture: LayerGesture, pointers: Pointers): GestureFeedback {
  'worklet';
  switch (gesture.kind) {
    case 'move':
      return getMoveFeedback(gesture, pointers);
    case 'scale':
      return getScaleFeedback(gesture, pointers);
    case 'resize':
      return getResizeFeedback(gesture, pointers);
    case 'rotate':
      return getRotateFeedback(gesture, pointers);
    case 'pinch':
      return getPinchFeedback(gesture, pointers);
  }
}

/** Returns the viewport that keeps the document point first touched under the fingers. */
export function getGestureViewport(
  { startPointers, viewport, limits }: ViewportGesture,
  pointers: Pointers,
): Viewport {
  'worklet';
  const focus = convertToDocumentPoint(getMidpoint(startPointers), viewport);
  const midpoint = getMidpoint(pointers);
  const scale = clampNumber(
    viewport.scale * getPinchFactor(startPointers, pointers),
    Math.min(limits.minScale, viewport.scale),
    Math.max(limits.maxScale, viewport.scale),
  );
  return clampViewport(
    { scale, x: midpoint.x - focus.x * scale, y: midpoint.y - focus.y * scale },
    limits,
  );
}
