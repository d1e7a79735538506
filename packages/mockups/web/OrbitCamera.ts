import { MathUtils, PerspectiveCamera, Spherical, Vector3, type Box3 } from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';

const FIELD_OF_VIEW_DEGREES = 22;
const REST_POLAR_ANGLE = MathUtils.degToRad(82);
const MAX_ZOOM = 3.5;
const TRANSITION_DURATION_MS = 450;

export interface Viewport {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

/** A camera that the user drags around a product and pinches toward it. */
export class OrbitCamera {
  readonly camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES, 1);
  isDragging = false;
  private readonly controls: OrbitControls;
  private fitDistance = 1;
  private transition: {
    startTime: number;
    from: Spherical;
    fromTarget: Vector3;
    azimuth: number;
  } | null = null;

  constructor(
    canvas: HTMLCanvasElement,
    private readonly onChange: () => void,
  ) {
    this.camera.position.setFromSphericalCoords(this.fitDistance, REST_POLAR_ANGLE, 0);
    this.controls = new OrbitControls(this.camera, canvas);
    this.controls.minPolarAngle = MathUtils.degToRad(35);
    this.controls.maxPolarAngle = MathUtils.degToRad(105);
    this.controls.addEventListener('change', onChange);
    this.controls.addEventListener('start', () => {
      this.transition = null;
      this.isDragging = true;
    });
    this.controls.addEventListener('end', () => {
      this.isDragging = false;
      onChange();
    });
  }

  /** From 0 up to 360; 0 faces the front. */
  getAzimuthDegrees(): number {
    return MathUtils.euclideanModulo(
      Math.round(MathUtils.radToDeg(this.controls.getAzimuthalAngle())),
      360,
    );
  }

  /** Frames `bounds` between the viewport's insets, keeping the current angle, pan and zoom. */
  fitBounds(bounds: Box3, { width, height, topInset, bottomInset }: Viewport): void {
    const { camera, controls } = this;
    const size = bounds.getSize(new Vector3());
    const visibleHeight = Math.max(1, height - topInset - bottomInset);
    const mmPerPixel = Math.max((size.x * 1.14) / width, (size.y * 1.24) / visibleHeight);
    const fitDistance =
      (mmPerPixel * height) / 2 / Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2));
    const cameraOffset = camera.position
      .clone()
      .sub(controls.target)
      .multiplyScalar(fitDistance / this.fitDistance);
    const panOffset = controls.target.clone().sub(controls.cursor);

    this.fitDistance = fitDistance;
    controls.target.copy(bounds.getCenter(controls.cursor)).add(panOffset);
    controls.maxTargetRadius = size.y * 0.45;
    controls.minDistance = fitDistance / MAX_ZOOM;
    controls.maxDistance = fitDistance * 1.2;
    camera.position.copy(controls.target).add(cameraOffset);
    camera.near = fitDistance / 10;
    camera.far = fitDistance * 2;
    camera.setViewOffset(width, height, 0, (bottomInset - topInset) / 2, width, height);
    controls.update();
  }

  /** Starts turning to `degrees`, and back to the initial height and zoom. */
  rotateToAzimuth(degrees: number): void {
    const from = new Spherical().setFromVector3(
      this.camera.position.clone().sub(this.controls.target),
    );
    const azimuthDelta =
      MathUtils.euclideanModulo(MathUtils.degToRad(degrees) - from.theta + Math.PI, 2 * Math.PI) -
      Math.PI;
    this.transition = {
      startTime: matchMedia('(prefers-reduced-motion: reduce)').matches
        ? -Infinity
        : performance.now(),
      from,
      fromTarget: this.controls.target.clone(),
      azimuth: from.theta + azimuthDelta,
    };
    this.onChange();
  }

  /** Moves the camera to where its transition is now. Returns true while it is unfinished. */
  advanceTransition(): boolean {
    if (!this.transition) {
      return false;
    }
    const { startTime, from, fromTarget, azimuth } = this.transition;
    const progress = MathUtils.smoothstep(performance.now() - startTime, 0, TRANSITION_DURATION_MS);
    this.controls.target.lerpVectors(fromTarget, this.controls.cursor, progress);
    this.camera.position
      .setFromSphericalCoords(
        MathUtils.lerp(from.radius, this.fitDistance, progress),
        MathUtils.lerp(from.phi, REST_POLAR_ANGLE, progress),
        MathUtils.lerp(from.theta, azimuth, progress),
      )
      .add(this.controls.target);
    this.controls.update();
    if (progress === 1) {
      this.transition = null;
    }
    return progress < 1;
  }
}
