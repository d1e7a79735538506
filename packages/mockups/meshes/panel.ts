import { Vector2, Vector3 } from 'three';

/** `printed` is the panel that carries the artwork. The shader reads a material by its index. */
export const PANEL_MATERIALS = ['printed', 'plain', 'rib', 'webbing'] as const;

/** A seam or hem distance at which no stitching is drawn. */
export const UNSTITCHED_DISTANCE_MM = 1000;

/** All lengths are millimeters. */
export interface PanelVertex {
  /** +y is up and +z is the front of the product. */
  position: Vector3;
  /** The position on the flat cloth, with +y down. */
  pattern: Vector2;
  seamDistance: number;
  hemDistance: number;
}

/** One piece of cloth, as a grid of vertices in row-major order. */
export interface Panel {
  material: (typeof PANEL_MATERIALS)[number];
  /** Counts of cells; the grid has one more vertex each way. */
  columnCount: number;
  rowCount: number;
  /** Unless mirrored, columns run right and rows run down when seen from the outside. */
  isMirrored: boolean;
  vertices: PanelVertex[];
}

export function createPanel(
  layout: Omit<Panel, 'vertices'>,
  createVertex: (column: number, row: number) => PanelVertex,
): Panel {
  const stride = layout.columnCount + 1;
  return {
    ...layout,
    vertices: Array.from({ length: stride * (layout.rowCount + 1) }, (_, index) =>
      createVertex(index % stride, Math.floor(index / stride)),
    ),
  };
}

export function getPanelVertex(panel: Panel, column: number, row: number): PanelVertex {
  const vertex = panel.vertices[row * (panel.columnCount + 1) + column];
  if (!vertex) {
    throw new RangeError(`column ${column}, row ${row} is outside the panel`);
  }
  return vertex;
}

/** Returns the unit vectors along the panel's rows and out of its surface at a vertex. */
export function getPanelAxes(panel: Panel, column: number, row: number) {
  const getPosition = (columnOffset: number, rowOffset: number) =>
    getPanelVertex(
      panel,
      Math.min(panel.columnCount, Math.max(0, column + columnOffset)),
      Math.min(panel.rowCount, Math.max(0, row + rowOffset)),
    ).position;
  const tangent = new Vector3().subVectors(getPosition(1, 0), getPosition(-1, 0)).normalize();
  const normal = new Vector3().subVectors(getPosition(0, 1), getPosition(0, -1)).cross(tangent);
  return { tangent, normal: normal.normalize().multiplyScalar(panel.isMirrored ? -1 : 1) };
}

/** Returns a thin tube along one row, which gives a hemmed edge its thickness. */
export function createEdgeTube(panel: Panel, row: number, radiusMm: number): Panel {
  const sideCount = 6;
  return createPanel(
    { material: 'plain', columnCount: panel.columnCount, rowCount: sideCount, isMirrored: false },
    (column, sideIndex) => {
      const { position, pattern } = getPanelVertex(panel, column, row);
      const { tangent, normal } = getPanelAxes(panel, column, row);
      const angle = (2 * Math.PI * sideIndex) / sideCount;
      return {
        position: normal.applyAxisAngle(tangent, angle).multiplyScalar(radiusMm).add(position),
        pattern: new Vector2(pattern.x, angle * radiusMm),
        seamDistance: UNSTITCHED_DISTANCE_MM,
        hemDistance: UNSTITCHED_DISTANCE_MM,
      };
    },
  );
}
