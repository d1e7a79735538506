import { MathUtils } from 'three';

const { clamp, lerp, smoothstep, degToRad } = MathUtils;

/** Negative inside a solid and positive outside; about the distance in millimeters near it. */
export type DistanceField = (x: number, y: number, z: number) => number;

const TORSO_EXPONENT = 2.3;
const CHEST_HEIGHT_MM = 240;
const SHOULDER_SLOPE = 0.12;
const NECK_RADIUS_MM = 54;
const NECK_ASPECT_RATIO = 1.22;
const NECK_LEAN = 0.3;
const ARM_JOINT = { x: 181, y: -121 };

function getSmoothMinimum(first: number, second: number, radius: number): number {
  const overlap = Math.max(0, 1 - Math.abs(first - second) / radius);
  return Math.min(first, second) - (overlap * overlap * radius) / 4;
}

function getTorsoDistance(x: number, y: number, z: number): number {
  const waistRatio = smoothstep(-y, 240, 500) - 0.55 * smoothstep(-y, 500, 720);
  const shoulderY = -3 - SHOULDER_SLOPE * Math.abs(x);
  const chestRatio = Math.max(0, 1 - (shoulderY - y) / CHEST_HEIGHT_MM);
  const norm =
    Math.abs(x / lerp(200, 184, waistRatio)) ** (TORSO_EXPONENT + 0.9) +
    Math.abs(z / (z > 0 ? lerp(96, 100, waistRatio) : lerp(108, 84, waistRatio))) **
      TORSO_EXPONENT +
    chestRatio ** 2;
  return (norm ** (1 / TORSO_EXPONENT) - 1) * 110;
}

function getArmDistance(x: number, y: number, z: number, angle: number): number {
  const offsetX = Math.abs(x) - ARM_JOINT.x;
  const offsetY = y - ARM_JOINT.y;
  const directionX = Math.cos(angle);
  const directionY = -Math.sin(angle);
  const axialOffset = clamp(offsetX * directionX + offsetY * directionY, 0, 320);
  const radialX = offsetX - axialOffset * directionX;
  const radialY = offsetY - axialOffset * directionY;
  return Math.sqrt(radialX * radialX + radialY * radialY + z * z) - (51 - axialOffset * 0.025);
}

/**
 * Returns the body that the shirt is draped on. At `progress` 0 it is thin enough to fit inside
 * the flat shirt, with its arms raised; by 1 it has its full depth and has lowered them.
 */
export function createMannequin(progress: number): DistanceField {
  const depthScale = lerp(0.05, 1, smoothstep(progress, 0, 0.3));
  const armProgress = smoothstep(progress, 0.15, 0.6);
  const rightAngle = degToRad(lerp(32, 64, armProgress));
  const leftAngle = degToRad(lerp(32, 65.5, armProgress));
  return (x, y, scaledZ) => {
    const z = scaledZ / depthScale;
    const neckDistance =
      Math.sqrt((x / NECK_ASPECT_RATIO) ** 2 + (z - 5 - NECK_LEAN * Math.max(y, -100)) ** 2) -
      NECK_RADIUS_MM;
    return getSmoothMinimum(
      getSmoothMinimum(getTorsoDistance(x, y, z), neckDistance, 14),
      getArmDistance(x, y, z, x > 0 ? rightAngle : leftAngle),
      lerp(4, 44, smoothstep(y, -190, -90)),
    );
  };
}
