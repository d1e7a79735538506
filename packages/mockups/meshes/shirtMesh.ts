import { Vector2, Vector3 } from 'three';
import { REFERENCE_SHIRT_MM } from '../src/dimensions';
import type { BodyMm } from '../src/types';
import { createClothMesh, type ClothMesh } from './clothMesh';
import { createEdgeTube } from './panel';
import { createFlatShirtPanels } from './shirtPattern';

/** The fixed-point scale of draped coordinates. */
export const DRAPE_UNITS_PER_MM = 40;

/** Builds a T-shirt of one size. `drapedCoordinates` holds x, y and z of each panel vertex. */
export function createShirtMesh(bodyMm: BodyMm, drapedCoordinates: Int16Array): ClothMesh {
  const patternScale = new Vector2(
    bodyMm.w / REFERENCE_SHIRT_MM.w,
    bodyMm.h / REFERENCE_SHIRT_MM.h,
  );
  const positionScale = new Vector3(patternScale.x, patternScale.y, patternScale.x).divideScalar(
    DRAPE_UNITS_PER_MM,
  );
  const panels = createFlatShirtPanels();
  panels
    .flatMap(panel => panel.vertices)
    .forEach(({ position, pattern }, index) => {
      position.fromArray(drapedCoordinates, index * 3).multiply(positionScale);
      pattern.multiply(patternScale);
    });
  return createClothMesh([
    ...panels,
    ...panels.map(panel =>
      createEdgeTube(panel, panel.rowCount, panel.material === 'rib' ? 1.6 : 1.1),
    ),
  ]);
}
