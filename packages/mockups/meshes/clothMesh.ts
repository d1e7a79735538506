import { Vector3 } from 'three';
import type { Panel, PanelVertex } from './panel';

const WELD_STEPS_PER_MM = 50;

/** A point in space, shared by the vertices of every panel that is sewn to it. */
export interface MeshPoint {
  index: number;
  position: Vector3;
  normal: Vector3;
}

export interface MeshVertex extends Omit<PanelVertex, 'position'> {
  index: number;
  point: MeshPoint;
  material: Panel['material'];
}

/** Counterclockwise from the outside. The first and last vertex span the grid cell's diagonal. */
export type MeshTriangle = readonly [MeshVertex, MeshVertex, MeshVertex];

export interface ClothMesh {
  points: MeshPoint[];
  vertices: MeshVertex[];
  triangles: MeshTriangle[];
}

function triangulatePanel(panel: Panel, vertices: readonly MeshVertex[]): MeshTriangle[] {
  const stride = panel.columnCount + 1;
  return vertices.flatMap((topLeft, index): MeshTriangle[] => {
    const column = index % stride;
    const topRight = vertices[index + 1];
    const bottomLeft = vertices[index + stride];
    const bottomRight = vertices[index + stride + 1];
    if (column === panel.columnCount || !topRight || !bottomLeft || !bottomRight) {
      return [];
    }
    const diagonalDifference =
      topLeft.pattern.distanceTo(bottomRight.pattern) -
      topRight.pattern.distanceTo(bottomLeft.pattern);
    // Square cells alternate their diagonal, so that folds have no preferred direction.
    const isFallingDiagonal =
      Math.abs(diagonalDifference) > 2
        ? diagonalDifference < 0
        : (column + Math.floor(index / stride)) % 2 === 0;
    const triangles: MeshTriangle[] = isFallingDiagonal
      ? [
          [topLeft, bottomLeft, bottomRight],
          [bottomRight, topRight, topLeft],
        ]
      : [
          [topRight, topLeft, bottomLeft],
          [bottomLeft, bottomRight, topRight],
        ];
    return panel.isMirrored
      ? triangles.map(([vertexA, vertexB, vertexC]) => [vertexC, vertexB, vertexA])
      : triangles;
  });
}

/** Triangulates `panels`, welds their coincident vertices and computes smooth normals. */
export function createClothMesh(panels: readonly Panel[]): ClothMesh {
  const pointsByKey = new Map<string, MeshPoint>();
  function getPoint(position: Vector3): MeshPoint {
    const key = position
      .toArray()
      .map(value => Math.round(value * WELD_STEPS_PER_MM))
      .join();
    const point = pointsByKey.get(key) ?? {
      index: pointsByKey.size,
      position,
      normal: new Vector3(),
    };
    pointsByKey.set(key, point);
    return point;
  }

  let vertexCount = 0;
  const parts = panels.map(panel => {
    const vertices = panel.vertices.map(({ position, pattern, seamDistance, hemDistance }) => ({
      index: vertexCount++,
      point: getPoint(position),
      material: panel.material,
      pattern,
      seamDistance,
      hemDistance,
    }));
    return { vertices, triangles: triangulatePanel(panel, vertices) };
  });
  const triangles = parts.flatMap(part => part.triangles);
  const points = [...pointsByKey.values()];

  const faceNormal = new Vector3();
  const edge = new Vector3();
  for (const triangle of triangles) {
    const [first, second, third] = triangle;
    edge.subVectors(third.point.position, first.point.position);
    faceNormal.subVectors(second.point.position, first.point.position).cross(edge);
    triangle.forEach(vertex => vertex.point.normal.add(faceNormal));
  }
  points.forEach(point => point.normal.normalize());
  return { points, vertices: parts.flatMap(part => part.vertices), triangles };
}
