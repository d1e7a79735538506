import { Matrix4, Sphere, Vector3 } from 'three';
import type { ClothMesh, MeshVertex } from './clothMesh';

/** Each axis is tested in both directions. */
const AXIS_COUNT = 40;
const DEPTH_MAP_SIZE = 160;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** In depth map cells. Keeps a surface from occluding itself. */
const SURFACE_OFFSET = 1.1;
const SMOOTHING_PASS_COUNT = 2;

/** The sum of the blocked directions (3), then the blocked share outside and inside. */
export const OCCLUSION_STRIDE = 5;
/** The fixed-point scale of occlusion that is computed at build time. */
export const OCCLUSION_SCALE = 4096;

interface DepthMap {
  minimums: Float32Array;
  maximums: Float32Array;
}

function accumulateValue(values: Float32Array, index: number, amount: number): void {
  values[index] = (values[index] ?? 0) + amount;
}

function rasterizeTriangle(
  { minimums, maximums }: DepthMap,
  vertexA: Vector3,
  vertexB: Vector3,
  vertexC: Vector3,
) {
  const area =
    (vertexB.x - vertexA.x) * (vertexC.y - vertexA.y) -
    (vertexC.x - vertexA.x) * (vertexB.y - vertexA.y);
  const minX = Math.ceil(Math.min(vertexA.x, vertexB.x, vertexC.x));
  const maxX = Math.max(vertexA.x, vertexB.x, vertexC.x);
  const maxY = Math.max(vertexA.y, vertexB.y, vertexC.y);
  for (let y = Math.ceil(Math.min(vertexA.y, vertexB.y, vertexC.y)); y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      const weightB =
        ((x - vertexA.x) * (vertexC.y - vertexA.y) - (vertexC.x - vertexA.x) * (y - vertexA.y)) /
        area;
      const weightC =
        ((vertexB.x - vertexA.x) * (y - vertexA.y) - (x - vertexA.x) * (vertexB.y - vertexA.y)) /
        area;
      if (weightB >= 0 && weightC >= 0 && weightB + weightC <= 1) {
        const depth =
          vertexA.z + weightB * (vertexB.z - vertexA.z) + weightC * (vertexC.z - vertexA.z);
        const cell = y * DEPTH_MAP_SIZE + x;
        minimums[cell] = Math.min(minimums[cell] ?? depth, depth);
        maximums[cell] = Math.max(maximums[cell] ?? depth, depth);
      }
    }
  }
}

/** Tests whether other cloth lies along the depth axis, on the `side` (1 or -1) of `normal`. */
function isBlocked(depthMap: DepthMap, position: Vector3, normal: Vector3, side: number): boolean {
  const offset = side * SURFACE_OFFSET;
  const depth = position.z + normal.z * offset;
  const cell =
    Math.round(position.y + normal.y * offset) * DEPTH_MAP_SIZE +
    Math.round(position.x + normal.x * offset);
  return normal.z * side > 0
    ? (depthMap.maximums[cell] ?? depth) > depth
    : (depthMap.minimums[cell] ?? depth) < depth;
}

/** Averages each point's values with those of the triangles around it. */
function smoothOcclusion({ points, triangles }: ClothMesh, values: Float32Array): Float32Array {
  const sums = new Float32Array(values.length);
  const weights = new Float32Array(points.length);
  const readValue = ({ point }: MeshVertex, channel: number) =>
    values[point.index * OCCLUSION_STRIDE + channel] ?? 0;
  for (const [a, b, c] of triangles) {
    accumulateValue(weights, a.point.index, 3);
    accumulateValue(weights, b.point.index, 3);
    accumulateValue(weights, c.point.index, 3);
    for (let channel = 0; channel < OCCLUSION_STRIDE; channel++) {
      const sum = readValue(a, channel) + readValue(b, channel) + readValue(c, channel);
      accumulateValue(sums, a.point.index * OCCLUSION_STRIDE + channel, sum);
      accumulateValue(sums, b.point.index * OCCLUSION_STRIDE + channel, sum);
      accumulateValue(sums, c.point.index * OCCLUSION_STRIDE + channel, sum);
    }
  }
  return sums.map((sum, index) => sum / (weights[Math.floor(index / OCCLUSION_STRIDE)] ?? 1));
}

/**
 * Measures the cosine-weighted directions in which the mesh shadows each of its points, so that
 * soft shadows from any light cost nothing per frame. Returns `OCCLUSION_STRIDE` values per vertex.
 */
export function computeOcclusion(mesh: ClothMesh): Float32Array {
  const { center, radius } = new Sphere().setFromPoints(mesh.points.map(point => point.position));
  const cellsPerMm = (DEPTH_MAP_SIZE / 2 - 3) / radius;
  const projections = mesh.points.map(point => ({ point, position: new Vector3() }));
  const getProjection = (index: number) => projections[index]?.position ?? center;
  const projectedTriangles = mesh.triangles.map(([vertexA, vertexB, vertexC]) => ({
    vertexA: getProjection(vertexA.point.index),
    vertexB: getProjection(vertexB.point.index),
    vertexC: getProjection(vertexC.point.index),
  }));
  const depthMap = {
    minimums: new Float32Array(DEPTH_MAP_SIZE ** 2),
    maximums: new Float32Array(DEPTH_MAP_SIZE ** 2),
  };
  const normal = new Vector3();
  let values: Float32Array = new Float32Array(mesh.points.length * OCCLUSION_STRIDE);

  for (let axisIndex = 0; axisIndex < AXIS_COUNT; axisIndex++) {
    const axis = new Vector3().setFromSphericalCoords(
      1,
      Math.acos((axisIndex + 0.5) / AXIS_COUNT),
      axisIndex * GOLDEN_ANGLE,
    );
    const rotation = new Matrix4().lookAt(axis, new Vector3(), new Vector3(0, 1, 0)).invert();
    for (const { point, position } of projections) {
      position
        .subVectors(point.position, center)
        .applyMatrix4(rotation)
        .multiplyScalar(cellsPerMm)
        .addScalar(DEPTH_MAP_SIZE / 2);
    }
    depthMap.minimums.fill(Infinity);
    depthMap.maximums.fill(-Infinity);
    for (const { vertexA, vertexB, vertexC } of projectedTriangles) {
      rasterizeTriangle(depthMap, vertexA, vertexB, vertexC);
    }
    for (const { point, position } of projections) {
      normal.copy(point.normal).applyMatrix4(rotation);
      // The mean cosine over a hemisphere is 1/2.
      const signedWeight = (2 * normal.z) / AXIS_COUNT;
      const offset = point.index * OCCLUSION_STRIDE;
      if (isBlocked(depthMap, position, normal, 1)) {
        accumulateValue(values, offset, axis.x * signedWeight);
        accumulateValue(values, offset + 1, axis.y * signedWeight);
        accumulateValue(values, offset + 2, axis.z * signedWeight);
        accumulateValue(values, offset + 3, Math.abs(signedWeight));
      }
      if (isBlocked(depthMap, position, normal, -1)) {
        accumulateValue(values, offset + 4, Math.abs(signedWeight));
      }
    }
  }
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    values = smoothOcclusion(mesh, values);
  }
  const vertexValues = new Float32Array(mesh.vertices.length * OCCLUSION_STRIDE);
  for (const { index, point } of mesh.vertices) {
    const offset = point.index * OCCLUSION_STRIDE;
    vertexValues.set(values.subarray(offset, offset + OCCLUSION_STRIDE), index * OCCLUSION_STRIDE);
  }
  return vertexValues;
}
