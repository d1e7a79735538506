import type { SizeMm } from '@surimono/document';
import { CubicBezierCurve3, Line3, MathUtils, SplineCurve, Vector2, Vector3 } from 'three';
import { ImprovedNoise } from 'three/addons/math/ImprovedNoise.js';
import { getToteDimensions, type ToteDimensions } from '../src/dimensions';
import type { BodyMm } from '../src/types';
import { createClothMesh, type ClothMesh } from './clothMesh';
import {
  createEdgeTube,
  createPanel,
  getPanelAxes,
  getPanelVertex,
  UNSTITCHED_DISTANCE_MM,
  type Panel,
} from './panel';

const { lerp, smoothstep } = MathUtils;

type Tote = SizeMm & ToteDimensions;
/** 1 for the front half of the bag and -1 for the back. */
type Face = 1 | -1;

const COLUMN_COUNT = 72;
const WALL_ROW_COUNT = 56;
const BASE_ROW_COUNT = 4;
const SECTION_POINT_COUNT = 41;
const HANDLE_SEGMENT_COUNT = 64;
const HANDLE_THICKNESS_MM = 2.2;
/** Around the strap, as fractions of its width and thickness. */
const HANDLE_SECTION = [
  [-0.5, 0],
  [-0.46, 0.5],
  [0, 0.55],
  [0.46, 0.5],
  [0.5, 0],
  [0.46, -0.5],
  [0, -0.55],
  [-0.46, -0.5],
] as const;

const noise = new ImprovedNoise();

/** Returns the front half of a horizontal section as (x, z). Its length is the cloth's width. */
function createSection({ w, h, depth }: Tote, y: number): SplineCurve {
  const heightRatio = y / h;
  const boxRatio = depth > 0 ? heightRatio : 0;
  // The lowest 10 mm of a boxed bag turn under.
  const baseInset = depth > 0 ? 6 * Math.max(0, 1 - (h - y) / 12) ** 2 : 0;
  const halfDepth =
    depth > 0
      ? depth * (lerp(0.37, 0.5, boxRatio) + 0.02 * Math.sin(Math.PI * heightRatio)) - baseInset
      : w * 0.07 * (0.72 + 0.6 * heightRatio) * (1 - heightRatio ** 4) ** 0.8;
  const exponent = lerp(2.5, 9, boxRatio ** 2);
  const edgeExponent = depth > 0 ? lerp(0.62, 0.13, boxRatio) : 0.85;
  const section = new SplineCurve(
    Array.from({ length: SECTION_POINT_COUNT }, (_, index) => {
      const x = -Math.cos((Math.PI * index) / (SECTION_POINT_COUNT - 1));
      return new Vector2((x * w) / 2, halfDepth * (1 - Math.abs(x) ** exponent) ** edgeExponent);
    }),
  );
  for (let iteration = 0; iteration < 4; iteration++) {
    const scale = (w - 4 * baseInset) / section.getLength();
    section.points.forEach(point => point.setX(point.x * scale));
    section.updateArcLengths();
  }
  return section;
}

/** Returns a function that gives the outward displacement of the wall at a pattern position. */
function createFoldField({ w, h, depth, handleSpan, hemHeight }: Tote, face: Face) {
  const corner = (w - depth) / 2;
  const folds = [1, -1].flatMap(side => {
    const variation = side * face * 0.07;
    const createFold = (
      x0: number,
      y0: number,
      x1: number,
      y1: number,
      width: number,
      height: number,
    ) => ({
      line: new Line3(new Vector3(side * x0, y0), new Vector3(side * x1, y1)),
      width: w * width,
      height: w * height,
    });
    return [
      createFold(handleSpan / 2, 0, handleSpan * 0.72, h * (0.66 + variation), 0.045, 0.008),
      createFold(corner, h * 1.02, corner * (0.42 + variation), h * 0.68, 0.026, -0.008),
      createFold(corner * 1.02, h, corner * 0.8, h * (0.42 - variation), 0.022, 0.005),
      // The gusset folds inward along the side seam.
      createFold(w / 2, h * 0.2, w / 2, h, 0.06, (-0.05 * depth) / w),
    ];
  });
  const point = new Vector3();
  const closestPoint = new Vector3();
  return ({ x, y }: Vector2): number => {
    point.set(x, y, 0);
    const foldHeight = folds.reduce((sum, { line, width, height }) => {
      const ratio = line.closestPointToPointParameter(point, true);
      const distance = line.at(ratio, closestPoint).distanceTo(point);
      return sum + height * Math.sin(Math.PI * ratio) ** 2 * Math.exp(-((distance / width) ** 2));
    }, 0);
    const wave =
      0.016 * noise.noise(x / (w * 0.3), y / (w * 0.62), face * 3.3) +
      0.0035 *
        noise.noise((x + y * 0.4) / 46, y / 84, face * 7.6) *
        smoothstep(y, 0, hemHeight * 2);
    return foldHeight + w * wave * smoothstep(Math.min(w / 2 - Math.abs(x), h - y), 0, w * 0.14);
  };
}

function createWall(tote: Tote, face: Face): Panel {
  const { w, h, depth, handleSpan } = tote;
  const layout = {
    material: face === 1 ? 'printed' : 'plain',
    columnCount: COLUMN_COUNT,
    rowCount: WALL_ROW_COUNT,
    isMirrored: face === -1,
  } as const;
  let section = createSection(tote, 0);
  const smoothWall = createPanel(layout, (column, row) => {
    const pattern = new Vector2((column / COLUMN_COUNT - 0.5) * w, (row / WALL_ROW_COUNT) * h);
    if (column === 0) {
      section = createSection(tote, pattern.y);
    }
    const { x, y: z } = section.getPointAt(column / COLUMN_COUNT);
    return {
      position: new Vector3(x, -pattern.y, face * z),
      pattern,
      seamDistance: Math.min(w / 2 - Math.abs(pattern.x), h + depth / 2 - pattern.y),
      hemDistance: pattern.y,
    };
  });

  const getFoldHeight = createFoldField(tote, face);
  return createPanel(layout, (column, row) => {
    const vertex = getPanelVertex(smoothWall, column, row);
    const { x, y } = vertex.pattern;
    const offset = getPanelAxes(smoothWall, column, row).normal.multiplyScalar(
      getFoldHeight(vertex.pattern),
    );
    // Both halves must agree on the seams, where only the gusset fold moves the cloth.
    offset.multiplyScalar(smoothstep(depth > 0 ? h - y : vertex.seamDistance, 0, 16));
    const handleLift = Math.exp(-(((Math.abs(x) - handleSpan / 2) / (w * 0.16)) ** 2));
    offset.y = w * 0.011 * (handleLift - 1) * (1 - y / h) ** 2;
    offset.x += w * 0.012 * (x / w) * noise.noise(y / 110, Math.sign(x) * 2.4, 0.5);
    return { ...vertex, position: offset.add(vertex.position) };
  });
}

/** Moves the side edges of two walls to their common midpoint. */
function joinSideSeams(front: Panel, back: Panel): void {
  for (let row = 0; row <= WALL_ROW_COUNT; row++) {
    for (const column of [0, COLUMN_COUNT]) {
      const backPosition = getPanelVertex(back, column, row).position;
      backPosition.copy(getPanelVertex(front, column, row).position.lerp(backPosition, 0.5));
    }
  }
}

/** Returns half the base of a boxed bag, from the wall's lower edge to the center seam. */
function createBase(wall: Panel): Panel {
  return createPanel(
    {
      material: 'plain',
      columnCount: COLUMN_COUNT,
      rowCount: BASE_ROW_COUNT,
      isMirrored: wall.isMirrored,
    },
    (column, row) => {
      const position = getPanelVertex(wall, column, WALL_ROW_COUNT).position.clone();
      position.z *= 1 - (row / BASE_ROW_COUNT) ** 2;
      return {
        position,
        pattern: new Vector2(position.x, position.z),
        seamDistance: Math.abs(position.z),
        hemDistance: UNSTITCHED_DISTANCE_MM,
      };
    },
  );
}

/** Returns a strap that is sewn inside the hem and turns flat over the top of its arch. */
function createHandle(tote: Tote, wall: Panel, face: Face): Panel {
  const { w, h, hemHeight, handleHeight, handleSpan, handleWidth } = tote;
  const getAnchor = (side: number, y: number) => {
    const column = Math.round((0.5 + (side * handleSpan) / 2 / w) * COLUMN_COUNT);
    const row = Math.round((y / h) * WALL_ROW_COUNT);
    const { tangent, normal } = getPanelAxes(wall, column, row);
    const center = normal
      .multiplyScalar(-HANDLE_THICKNESS_MM * 1.2)
      .add(getPanelVertex(wall, column, row).position);
    return { center, tangent };
  };
  const start = getAnchor(-1, 0);
  const end = getAnchor(1, 0);
  // A cubic reaches 3/4 of its control points' height.
  const rise = new Vector3(
    -face * handleWidth * 0.3,
    (handleHeight * (face === 1 ? 4 : 3.85)) / 3,
    -start.center.z * 0.3,
  );
  const arch = new CubicBezierCurve3(
    start.center,
    start.center.clone().add(rise),
    end.center.clone().add(rise),
    end.center,
  );
  const archLength = arch.getLength();

  return createPanel(
    {
      material: 'webbing',
      columnCount: HANDLE_SECTION.length,
      rowCount: HANDLE_SEGMENT_COUNT + 2,
      isMirrored: true,
    },
    (column, row) => {
      const ratio = MathUtils.clamp((row - 1) / HANDLE_SEGMENT_COUNT, 0, 1);
      const side = ratio < 0.5 ? -1 : 1;
      const isInsideHem = row === 0 || row === HANDLE_SEGMENT_COUNT + 2;
      const direction = arch.getTangentAt(ratio);
      const twist = Math.sin(Math.PI * ratio) ** 4;
      const wallAngle = Math.asin((side === -1 ? start : end).tangent.z) * side;
      const widthAxis = new Vector3(direction.y, -direction.x, 0)
        .normalize()
        .applyAxisAngle(direction, lerp(wallAngle, -face * 1.05, twist));
      const thicknessAxis = widthAxis.clone().cross(direction);
      const [lateralOffset, outward] = HANDLE_SECTION[column] ?? HANDLE_SECTION[0];
      return {
        position: (isInsideHem ? getAnchor(side, hemHeight).center : arch.getPointAt(ratio))
          .addScaledVector(widthAxis, lateralOffset * handleWidth)
          .addScaledVector(thicknessAxis, outward * HANDLE_THICKNESS_MM),
        pattern: new Vector2(
          lateralOffset * handleWidth,
          ratio * archLength + (isInsideHem ? side * hemHeight : 0),
        ),
        seamDistance: (0.5 - Math.abs(lateralOffset)) * handleWidth,
        hemDistance: UNSTITCHED_DISTANCE_MM,
      };
    },
  );
}

/** Builds a tote bag: flat, or with a boxed base when `bodyMm.d` is positive. */
export function createToteMesh(bodyMm: BodyMm, printAreaMm: SizeMm): ClothMesh {
  const tote = { w: bodyMm.w, h: bodyMm.h, ...getToteDimensions(bodyMm, printAreaMm) };
  const front = createWall(tote, 1);
  const back = createWall(tote, -1);
  joinSideSeams(front, back);
  const walls = [front, back];
  return createClothMesh([
    ...walls,
    ...walls.map(wall => createEdgeTube(wall, 0, 1.2)),
    ...(tote.depth > 0 ? walls.map(createBase) : []),
    createHandle(tote, front, 1),
    createHandle(tote, back, -1),
  ]);
}
