import { MathUtils, Plane, Vector3 } from 'three';
import { createClothMesh } from '../meshes/clothMesh';
import { DRAPE_UNITS_PER_MM } from '../meshes/shirtMesh';
import { createFlatShirtPanels } from '../meshes/shirtPattern';
import { createClothConstraints, solveClothConstraints } from './clothConstraints';
import { createMannequin, type DistanceField } from './mannequin';

const STEP_COUNT = 1200;
const STEPS_PER_CONTACT_UPDATE = 6;
/** Millimeters per step squared. */
const GRAVITY = 0.004;
const VELOCITY_RETENTION = 0.985;
const CONTACT_VELOCITY_RETENTION = 0.9;
/** Pulls the print area toward the body, which moves the deep folds to the sides and the hem. */
const FRONT_ADHESION = 0.003;
const GRADIENT_STEP_MM = 0.05;

/** Sets `plane` to the linear approximation of the surface of `field` near `position`. */
function updateContactPlane(plane: Plane, field: DistanceField, position: Vector3): void {
  const { x, y, z } = position;
  const distance = field(x, y, z);
  plane.normal
    .set(
      field(x + GRADIENT_STEP_MM, y, z),
      field(x, y + GRADIENT_STEP_MM, z),
      field(x, y, z + GRADIENT_STEP_MM),
    )
    .subScalar(distance)
    .divideScalar(GRADIENT_STEP_MM);
  plane.constant = distance - plane.normal.dot(position);
  plane.normalize();
}

/**
 * Drapes the T-shirt pattern on a mannequin with a position-based cloth simulation, which keeps
 * the pattern's lengths. Returns the coordinates that `createShirtMesh` takes.
 */
export function drapeShirt(): Int16Array {
  const mesh = createClothMesh(createFlatShirtPanels());
  const constraints = createClothConstraints(mesh);
  const particles = mesh.points.map(({ position }) => ({
    position,
    adhesion:
      position.z > 0
        ? FRONT_ADHESION *
          (1 - MathUtils.smoothstep(Math.abs(position.x), 70, 160)) *
          (1 - MathUtils.smoothstep(-position.y, 440, 600))
        : 0,
    previousPosition: position.clone(),
    contactPlane: new Plane(),
  }));
  const velocity = new Vector3();

  for (let step = 0; step < STEP_COUNT; step++) {
    const progress = step / STEP_COUNT;
    if (step % STEPS_PER_CONTACT_UPDATE === 0) {
      const mannequin = createMannequin(progress);
      particles.forEach(({ contactPlane, position }) =>
        updateContactPlane(contactPlane, mannequin, position),
      );
    }
    // The load eases once the folds have formed, so that the cloth returns to its pattern size.
    const load =
      MathUtils.smoothstep(progress, 0.05, 0.3) - 0.6 * MathUtils.smoothstep(progress, 0.8, 0.92);
    const retention = MathUtils.lerp(
      0.6,
      VELOCITY_RETENTION,
      MathUtils.smoothstep(progress, 0, 0.15),
    );
    for (const { position, previousPosition, contactPlane, adhesion } of particles) {
      velocity.subVectors(position, previousPosition);
      previousPosition.copy(position);
      position.addScaledVector(velocity, retention);
      position.addScaledVector(contactPlane.normal, -adhesion * load);
      position.y -= GRAVITY * load;
    }
    solveClothConstraints(constraints);
    for (const { position, previousPosition, contactPlane } of particles) {
      const distance = contactPlane.distanceToPoint(position);
      if (distance < 0) {
        position.addScaledVector(contactPlane.normal, -distance);
        previousPosition.lerp(position, 1 - CONTACT_VELOCITY_RETENTION);
      }
    }
  }
  return Int16Array.from(
    mesh.vertices.flatMap(vertex => vertex.point.position.toArray()),
    coordinate => Math.round(coordinate * DRAPE_UNITS_PER_MM),
  );
}
