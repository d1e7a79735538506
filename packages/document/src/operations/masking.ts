import { DocumentError } from '../errors';
import { getCenter, getFrameCorners, getPointBounds, rotatePoint } from '../geometry';
import { isMaskSource, isMaskTarget } from '../masks';
import { findLayer } from '../queries';
import type { DesignDocument } from '../schema/document';
import type { Layer } from '../schema/layer';
import { mapLayers, updateLayer } from './layers';
import { centerLayer, scaleLayer } from './transform';

/** Returns `target` itself if it contains `source`; otherwise centers it there, enlarged to cover. */
function coverSource<Target extends Layer>(target: Target, source: Layer): Target {
  const center = getCenter(target);
  const bounds = getPointBounds(
    getFrameCorners(source).map(corner => rotatePoint(corner, center, -target.rotation)),
  );
  const isCovered =
    bounds.x >= target.x &&
    bounds.y >= target.y &&
    bounds.x + bounds.w <= target.x + target.w &&
    bounds.y + bounds.h <= target.y + target.h;
  if (isCovered) {
    return target;
  }
  const factor = Math.max(1, bounds.w / target.w, bounds.h / target.h);
  return centerLayer(scaleLayer(target, factor), getCenter(source));
}

/** Clips an image or gradient to the shape of a source, moving it to cover the source if needed. */
export function applyMask(
  document: DesignDocument,
  targetId: string,
  sourceId: string,
): DesignDocument {
  const target = findLayer(document, targetId);
  const source = findLayer(document, sourceId);
  if (!target || !isMaskTarget(target)) {
    throw new DocumentError(
      'invalid_document',
      `targetId "${targetId}" is not an image or gradient layer`,
    );
  }
  if (!source || !isMaskSource(source)) {
    throw new DocumentError(
      'invalid_document',
      `sourceId "${sourceId}" is not a text layer or single-color illustration`,
    );
  }
  return mapLayers(document, [targetId], () => ({
    ...coverSource(target, source),
    maskSourceLayerId: sourceId,
  }));
}

export function releaseMask(document: DesignDocument, targetId: string): DesignDocument {
  return updateLayer(document, targetId, { maskSourceLayerId: null });
}
