import { CubicBezierCurve, MathUtils, Vector2, Vector3 } from 'three';
import { REFERENCE_SHIRT_MM, SHIRT_NECK_DROP_MM } from '../src/dimensions';
import { createPanel, getPanelVertex, UNSTITCHED_DISTANCE_MM, type Panel } from './panel';

/** 1 for the front half of the shirt and -1 for the back; likewise for the +x and -x sleeves. */
type Sign = 1 | -1;

const NECK_POINT = new Vector2(92, 0);
const SHOULDER_POINT = new Vector2(230, 62);
const UNDERARM_POINT = new Vector2(REFERENCE_SHIRT_MM.w / 2, 284);
const BACK_NECK_DROP_MM = 30;
const COLLAR_HEIGHT_MM = 21;
const SLEEVE_MM = { length: 215, capHeight: 128, bicepWidth: 198, cuffWidth: 172 };

/** Cell counts, for cells of about 9 mm. Column counts cover half of the body. */
const NECK_COLUMN_COUNT = 14;
const SHOULDER_COLUMN_COUNT = 16;
const HALF_COLUMN_COUNT = NECK_COLUMN_COUNT + SHOULDER_COLUMN_COUNT;
const ARMHOLE_ROW_COUNT = 26;
const SIDE_ROW_COUNT = 42;
const SLEEVE_ROW_COUNT = 18;
const COLLAR_ROW_COUNT = 3;

/** Half the distance between the front and the back of the shirt before it is draped. */
const LAYER_OFFSET_MM = 6;

const ARMHOLE_CURVE = new CubicBezierCurve(
  SHOULDER_POINT,
  new Vector2(211, 142),
  new Vector2(211, 262),
  UNDERARM_POINT,
);

/** Returns half the neckline, from the center to the shoulder seam. */
function createNeckline(face: Sign): CubicBezierCurve {
  const drop = face === 1 ? SHIRT_NECK_DROP_MM : BACK_NECK_DROP_MM;
  return new CubicBezierCurve(
    new Vector2(0, drop),
    new Vector2(NECK_POINT.x * 0.6, drop),
    new Vector2(NECK_POINT.x - 6, drop * 0.6),
    NECK_POINT,
  );
}

/** Returns a point of the neckline or shoulder, `offset` columns from the center. */
function getTopEdgePoint(offset: number, face: Sign): Vector2 {
  if (offset >= NECK_COLUMN_COUNT) {
    return NECK_POINT.clone().lerp(
      SHOULDER_POINT,
      (offset - NECK_COLUMN_COUNT) / SHOULDER_COLUMN_COUNT,
    );
  }
  return createNeckline(face).getPointAt(offset / NECK_COLUMN_COUNT);
}

function getSideEdgePoint(row: number): Vector2 {
  return row <= ARMHOLE_ROW_COUNT
    ? ARMHOLE_CURVE.getPointAt(row / ARMHOLE_ROW_COUNT)
    : new Vector2(
        UNDERARM_POINT.x,
        MathUtils.lerp(
          UNDERARM_POINT.y,
          REFERENCE_SHIRT_MM.h,
          (row - ARMHOLE_ROW_COUNT) / SIDE_ROW_COUNT,
        ),
      );
}

function createFlatPosition({ x, y }: Vector2, face: Sign, isOnSeam: boolean): Vector3 {
  return new Vector3(x, -y, isOnSeam ? 0 : face * LAYER_OFFSET_MM);
}

function createBodyPanel(face: Sign): Panel {
  return createPanel(
    {
      material: face === 1 ? 'printed' : 'plain',
      columnCount: 2 * HALF_COLUMN_COUNT,
      rowCount: ARMHOLE_ROW_COUNT + SIDE_ROW_COUNT,
      isMirrored: face === -1,
    },
    (column, row) => {
      const offset = Math.abs(column - HALF_COLUMN_COUNT);
      const widthRatio = offset / HALF_COLUMN_COUNT;
      const side = getSideEdgePoint(row);
      const top = getTopEdgePoint(offset, face);
      // The shape of the top edge fades out over the chest.
      const topWeight = Math.max(0, 1 - row / (ARMHOLE_ROW_COUNT * 1.5));
      const x = widthRatio * side.x + topWeight * (top.x - widthRatio * SHOULDER_POINT.x);
      const y = side.y + topWeight * (top.y - SHOULDER_POINT.y);
      const pattern = new Vector2(column < HALF_COLUMN_COUNT ? -x : x, y);
      const isOnShoulder = row === 0 && offset >= NECK_COLUMN_COUNT;
      const isOnSide = offset === HALF_COLUMN_COUNT && row >= ARMHOLE_ROW_COUNT;
      return {
        position: createFlatPosition(pattern, face, isOnShoulder || isOnSide),
        pattern,
        seamDistance: Math.min(side.x - x, y - top.y),
        hemDistance: REFERENCE_SHIRT_MM.h - y,
      };
    },
  );
}

/** Returns half a sleeve. Columns run from its top to its underarm seam, rows toward the cuff. */
function createSleevePanel(face: Sign, side: Sign): Panel {
  const direction = new Vector2(Math.cos(0.5), Math.sin(0.5));
  const cuffTop = SHOULDER_POINT.clone().addScaledVector(direction, SLEEVE_MM.length);
  const cuffDirection = new Vector2(-direction.y, direction.x);
  return createPanel(
    {
      material: 'plain',
      columnCount: ARMHOLE_ROW_COUNT,
      rowCount: SLEEVE_ROW_COUNT,
      isMirrored: face === side,
    },
    (column, row) => {
      const widthRatio = column / ARMHOLE_ROW_COUNT;
      const lengthRatio = row / SLEEVE_ROW_COUNT;
      const capY = (SLEEVE_MM.capHeight * (1 - Math.cos(Math.PI * widthRatio))) / 2;
      const width = MathUtils.lerp(SLEEVE_MM.bicepWidth, SLEEVE_MM.cuffWidth, lengthRatio);
      const y = MathUtils.lerp(capY, SLEEVE_MM.length, lengthRatio);
      const flatPoint = getSideEdgePoint(column).lerp(
        cuffTop.clone().addScaledVector(cuffDirection, widthRatio * SLEEVE_MM.cuffWidth),
        lengthRatio,
      );
      flatPoint.x *= side;
      return {
        position: createFlatPosition(flatPoint, face, column % ARMHOLE_ROW_COUNT === 0),
        pattern: new Vector2(face * widthRatio * width, y),
        seamDistance: Math.min(y - capY, (1 - widthRatio) * width),
        hemDistance: SLEEVE_MM.length - y,
      };
    },
  );
}

/** Returns half the collar. Its free edge is shorter than the neckline, as stretched ribbing is. */
function createCollarPanel(body: Panel, face: Sign): Panel {
  const neckCenter = new Vector2(0, face === 1 ? -10 : -60);
  const segmentLength = createNeckline(face).getLength() / NECK_COLUMN_COUNT;
  return createPanel(
    {
      material: 'rib',
      columnCount: 2 * NECK_COLUMN_COUNT,
      rowCount: COLLAR_ROW_COUNT,
      isMirrored: face === 1,
    },
    (column, row) => {
      const neckline = getPanelVertex(body, SHOULDER_COLUMN_COUNT + column, 0).pattern;
      const height = (COLLAR_HEIGHT_MM * row) / COLLAR_ROW_COUNT;
      const isOnShoulder = column % (2 * NECK_COLUMN_COUNT) === 0;
      const inward = (isOnShoulder ? new Vector2(0, -35) : neckCenter.clone()).sub(neckline);
      return {
        position: createFlatPosition(inward.setLength(height).add(neckline), face, isOnShoulder),
        pattern: new Vector2(
          (column - NECK_COLUMN_COUNT) * segmentLength * (1 - height / 120),
          height,
        ),
        seamDistance: height,
        hemDistance: UNSTITCHED_DISTANCE_MM,
      };
    },
  );
}

/** Returns the pieces of the reference T-shirt, sewn together and lying flat. */
export function createFlatShirtPanels(): Panel[] {
  return ([1, -1] as const).flatMap(face => {
    const body = createBodyPanel(face);
    return [
      body,
      createSleevePanel(face, 1),
      createSleevePanel(face, -1),
      createCollarPanel(body, face),
    ];
  });
}
