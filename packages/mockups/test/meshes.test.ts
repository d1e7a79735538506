import { Box3, Vector3 } from 'three';
import { expect, test } from 'vitest';
import { computeOcclusion, OCCLUSION_STRIDE } from '../meshes/occlusion';
import { createShirtMesh } from '../meshes/shirtMesh';
import { createToteMesh } from '../meshes/toteMesh';
import { drapeShirt } from '../node/drapeShirt';
import { getShirtPrintTop, getToteDimensions } from '../src/dimensions';
import { APPEARANCES } from './appearances';

const drapedCoordinates = drapeShirt();
const SHIRTS = APPEARANCES.filter(({ type }) => type === 'tshirt');
const TOTES = APPEARANCES.filter(({ type }) => type === 'tote');

function createModel({ type, bodyMm, printAreaMm }) {
  const isShirt = type === 'tshirt';
  const mesh = isShirt
    ? createShirtMesh(bodyMm, drapedCoordinates)
    : createToteMesh(bodyMm, printAreaMm);
  const top = isShirt ? getShirtPrintTop(bodyMm) : getToteDimensions(bodyMm, printAreaMm).printTop;
  const isPrinted = ({ material, pattern: { x, y } }) =>
    material === 'printed' &&
    Math.abs(x) <= printAreaMm.w / 2 &&
    y >= top &&
    y <= top + printAreaMm.h;
  return { mesh, isPrinted };
}

test.each([...SHIRTS, ...TOTES])(
  'keeps the print on a $bodyMm.w × $bodyMm.h $type within 2 percent of true scale and facing forward',
  appearance => {
    const { mesh, isPrinted } = createModel(appearance);
    const scaleErrors = mesh.triangles
      .filter(triangle => triangle.every(isPrinted))
      .flatMap(([vertexA, vertexB, vertexC]) => [
        [vertexA, vertexB],
        [vertexB, vertexC],
      ])
      .map(([start, end]) =>
        Math.abs(
          start.point.position.distanceTo(end.point.position) /
            start.pattern.distanceTo(end.pattern) -
            1,
        ),
      );
    expect(scaleErrors.reduce((sum, error) => sum + error) / scaleErrors.length).toBeLessThan(0.02);
    expect(mesh.vertices.filter(isPrinted).every(({ point }) => point.normal.z > 0.3)).toBe(true);
    expect(mesh.points.every(({ position }) => Number.isFinite(position.length()))).toBe(true);
  },
);

test('drapes the shirt with the center of its print on the center line', () => {
  const { mesh, isPrinted } = createModel(SHIRTS[1]);
  const offsets = mesh.vertices
    .filter(vertex => isPrinted(vertex) && vertex.pattern.x === 0)
    .map(({ point }) => Math.abs(point.position.x));
  expect(offsets.length).toBeGreaterThan(20);
  expect(Math.max(...offsets)).toBeLessThan(10);
});

test.each(TOTES)(
  'gives a $bodyMm.w × $bodyMm.h tote a base of depth $bodyMm.d',
  ({ bodyMm, printAreaMm }) => {
    const basePoints = createToteMesh(bodyMm, printAreaMm)
      .points.map(point => point.position)
      .filter(({ y }) => y <= (bodyMm.d > 0 ? 15 : 0.1) - bodyMm.h);
    const size = new Box3().setFromPoints(basePoints).getSize(new Vector3());
    expect(Math.abs(size.z - bodyMm.d)).toBeLessThan(6);
  },
);

test('shades the inside of a tote and not its front', () => {
  const { mesh, isPrinted } = createModel(TOTES[6]);
  const occlusion = computeOcclusion(mesh);
  const { index } = mesh.vertices.find(vertex => isPrinted(vertex) && vertex.pattern.x === 0);
  const [outside, inside] = occlusion.subarray(index * OCCLUSION_STRIDE + 3);
  expect(outside).toBeLessThan(0.05);
  expect(inside).toBeGreaterThan(0.7);
});
