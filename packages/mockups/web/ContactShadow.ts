import {
  Box3,
  Mesh,
  PlaneGeometry,
  ShaderMaterial,
  Vector2,
  Vector3,
  type BufferGeometry,
} from 'three';

const FLOOR_SIZE_MM = 1200;
/** The part of the product, from its lowest point up, that casts the shadow. */
const FOOTPRINT_HEIGHT_MM = 20;

const vertexShader = /* glsl */ `
  varying vec2 vFloorPosition;
  void main() {
    vFloorPosition = position.xz;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }`;

const fragmentShader = /* glsl */ `
  uniform vec2 halfSize;
  uniform float gap;
  varying vec2 vFloorPosition;

  float getShadow(vec2 offset, float blur) {
    float radius = min(halfSize.y, 14.0 + 2.0 * gap);
    vec2 excess = abs(vFloorPosition - offset) - halfSize + radius;
    float edgeDistance = length(max(excess, 0.0)) + min(max(excess.x, excess.y), 0.0) - radius;
    return 1.0 / (1.0 + exp(min(edgeDistance / blur, 20.0)));
  }

  void main() {
    float contact = 0.6 / (1.0 + 0.08 * gap) * getShadow(vec2(0.0), 4.0 + 0.3 * gap);
    float penumbra = 0.2 * getShadow(vec2(18.0, -12.0), 30.0);
    gl_FragColor = vec4(0.05, 0.045, 0.06, contact + penumbra);
  }`;

/** The soft shadow on the floor under a product. */
export class ContactShadow {
  private readonly uniforms = { halfSize: { value: new Vector2() }, gap: { value: 0 } };

  readonly mesh = new Mesh(
    new PlaneGeometry(FLOOR_SIZE_MM, FLOOR_SIZE_MM).rotateX(-Math.PI / 2),
    new ShaderMaterial({
      uniforms: this.uniforms,
      vertexShader,
      fragmentShader,
      transparent: true,
      depthWrite: false,
    }),
  );

  /** Shapes the shadow to the base of `geometry`, on a floor `gapMm` below its `bounds`. */
  fitGeometry(geometry: BufferGeometry, bounds: Box3, gapMm: number): void {
    const positions = geometry.getAttribute('position');
    const footprint = new Box3();
    const point = new Vector3();
    for (let index = 0; index < positions.count; index++) {
      if (
        point.fromBufferAttribute(positions, index).y <
        bounds.min.y + FOOTPRINT_HEIGHT_MM + gapMm
      ) {
        footprint.expandByPoint(point);
      }
    }
    const size = footprint.getSize(new Vector3());
    this.uniforms.halfSize.value.set(size.x / 2, size.z / 2);
    this.uniforms.gap.value = gapMm;
    footprint.getCenter(this.mesh.position).setY(bounds.min.y - gapMm - 0.5);
  }
}
