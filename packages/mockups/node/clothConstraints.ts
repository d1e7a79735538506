import type { Vector3 } from 'three';
import type { ClothMesh, MeshVertex } from '../meshes/clothMesh';

/** The share of each constraint's error that one step corrects. Jersey shears and bends easily. */
const STRETCH_STIFFNESS = 0.9;
const SHEAR_STIFFNESS = 0.12;
const BEND_STIFFNESS = 0.012;

/** The edge from `start` to `end` of a triangle, measured on the flat pattern. */
interface HalfEdge {
  start: Vector3;
  end: Vector3;
  opposite: Vector3;
  length: number;
  startCotangent: number;
  endCotangent: number;
  isDiagonal: boolean;
}

interface DistanceConstraint {
  start: Vector3;
  end: Vector3;
  restLength: number;
  stiffness: number;
}

/** The weighted sum of the positions is zero exactly when two adjacent triangles lie flat. */
type BendConstraint = { position: Vector3; weight: number }[];

interface ClothConstraints {
  distances: DistanceConstraint[];
  bends: BendConstraint[];
}

function getCotangent(corner: MeshVertex, first: MeshVertex, second: MeshVertex): number {
  const firstSide = first.pattern.clone().sub(corner.pattern);
  const secondSide = second.pattern.clone().sub(corner.pattern);
  return firstSide.dot(secondSide) / Math.abs(firstSide.cross(secondSide));
}

/** The quadratic bending model; `twin` runs in the opposite direction to `edge`. */
function createBendConstraint(edge: HalfEdge, twin: HalfEdge): BendConstraint {
  const terms = [
    { position: edge.start, weight: edge.endCotangent + twin.startCotangent },
    { position: edge.end, weight: edge.startCotangent + twin.endCotangent },
    { position: edge.opposite, weight: -edge.startCotangent - edge.endCotangent },
    { position: twin.opposite, weight: -twin.startCotangent - twin.endCotangent },
  ];
  const norm = Math.hypot(...terms.map(term => term.weight));
  return terms.map(({ position, weight }) => ({ position, weight: weight / norm }));
}

/** Derives the constraints that hold `mesh` to the lengths and flatness of its pattern. */
export function createClothConstraints(mesh: ClothMesh): ClothConstraints {
  const edges = new Map<string, { edge: HalfEdge; twin?: HalfEdge }>();
  for (const [vertexA, vertexB, vertexC] of mesh.triangles) {
    for (const [start, end, opposite] of [
      [vertexA, vertexB, vertexC],
      [vertexB, vertexC, vertexA],
      [vertexC, vertexA, vertexB],
    ] as const) {
      const edge = {
        start: start.point.position,
        end: end.point.position,
        opposite: opposite.point.position,
        length: start.pattern.distanceTo(end.pattern),
        startCotangent: getCotangent(start, end, opposite),
        endCotangent: getCotangent(end, start, opposite),
        isDiagonal: start === vertexC,
      };
      const pair = edges.get(`${end.point.index},${start.point.index}`);
      if (pair) {
        pair.twin = edge;
      } else {
        edges.set(`${start.point.index},${end.point.index}`, { edge });
      }
    }
  }
  const pairs = [...edges.values()];
  return {
    distances: pairs.map(({ edge, twin = edge }) => ({
      start: edge.start,
      end: edge.end,
      restLength: (edge.length + twin.length) / 2,
      stiffness: edge.isDiagonal ? SHEAR_STIFFNESS : STRETCH_STIFFNESS,
    })),
    bends: pairs.flatMap(({ edge, twin }) => (twin ? [createBendConstraint(edge, twin)] : [])),
  };
}

/** Runs one Gauss-Seidel pass, moving the constrained positions in place. */
export function solveClothConstraints({ distances, bends }: ClothConstraints): void {
  for (const terms of bends) {
    let x = 0;
    let y = 0;
    let z = 0;
    for (const { position, weight } of terms) {
      x += position.x * weight;
      y += position.y * weight;
      z += position.z * weight;
    }
    for (const { position, weight } of terms) {
      position.x -= x * weight * BEND_STIFFNESS;
      position.y -= y * weight * BEND_STIFFNESS;
      position.z -= z * weight * BEND_STIFFNESS;
    }
  }
  for (const { start, end, restLength, stiffness } of distances) {
    const x = end.x - start.x;
    const y = end.y - start.y;
    const z = end.z - start.z;
    const correction = (stiffness * (1 - restLength / Math.sqrt(x * x + y * y + z * z))) / 2;
    start.x += x * correction;
    start.y += y * correction;
    start.z += z * correction;
    end.x -= x * correction;
    end.y -= y * correction;
    end.z -= z * correction;
  }
}
