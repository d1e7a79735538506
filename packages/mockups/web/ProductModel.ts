import {
  Box3,
  BufferGeometry,
  Color,
  DoubleSide,
  Float32BufferAttribute,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  Mesh,
  ShaderMaterial,
  SRGBColorSpace,
  Texture,
  Vector2,
  Vector4,
} from 'three';
import type { ClothMesh, MeshVertex } from '../meshes/clothMesh';
import { computeOcclusion, OCCLUSION_SCALE, OCCLUSION_STRIDE } from '../meshes/occlusion';
import { PANEL_MATERIALS } from '../meshes/panel';
import { createShirtMesh } from '../meshes/shirtMesh';
import { createToteMesh } from '../meshes/toteMesh';
import { getShirtPrintTop, getToteDimensions } from '../src/dimensions';
import type { ProductAppearance } from '../src/types';
import fragmentShader from './fabric.fragment.glsl';
import vertexShader from './fabric.vertex.glsl';
import { createKnitMap, createWeaveMap, createWrinkleMap, THREADS_PER_TILE } from './reliefMaps';

const KNIT_PITCH_MM = 0.95;
const WEAVE_PITCH_MM = 1.25;

function decodeInt16Array(base64: string): Int16Array {
  const binary = atob(base64);
  return new Int16Array(
    new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index)).buffer,
  );
}

function createGeometry(mesh: ClothMesh, occlusion: Float32Array): BufferGeometry {
  const createAttribute = (
    itemSize: number,
    getItem: (vertex: MeshVertex) => ArrayLike<number>,
  ) => {
    const attribute = new Float32BufferAttribute(mesh.vertices.length * itemSize, itemSize);
    mesh.vertices.forEach(vertex => attribute.set(getItem(vertex), vertex.index * itemSize));
    return attribute;
  };
  const occlusionBuffer = new InterleavedBuffer(occlusion, OCCLUSION_STRIDE);
  return new BufferGeometry()
    .setIndex(mesh.triangles.flatMap(triangle => triangle.map(vertex => vertex.index)))
    .setAttribute(
      'position',
      createAttribute(3, vertex => vertex.point.position.toArray()),
    )
    .setAttribute(
      'normal',
      createAttribute(3, vertex => vertex.point.normal.toArray()),
    )
    .setAttribute(
      'pattern',
      createAttribute(2, vertex => vertex.pattern.toArray()),
    )
    .setAttribute(
      'construction',
      createAttribute(3, vertex => [
        vertex.seamDistance,
        vertex.hemDistance,
        PANEL_MATERIALS.indexOf(vertex.material),
      ]),
    )
    .setAttribute('outerOcclusion', new InterleavedBufferAttribute(occlusionBuffer, 4, 0))
    .setAttribute('innerOcclusion', new InterleavedBufferAttribute(occlusionBuffer, 1, 4));
}

/** Mid-gray jersey is knitted from a mix of light and dark fibers. */
function isHeather(color: Color): boolean {
  const { s, l } = color.getHSL({ h: 0, s: 0, l: 0 }, SRGBColorSpace);
  return s < 0.1 && l > 0.35 && l < 0.85;
}

/** A T-shirt or tote bag with artwork printed on it. */
export class ProductModel {
  private readonly uniforms = {
    fabricColor: { value: new Color() },
    artwork: { value: new Texture() },
    printArea: { value: new Vector4() },
    threadMap: { value: new Texture() },
    wrinkleMap: { value: createWrinkleMap() },
    threadTileSize: { value: 1 },
    threadContrast: { value: 0 },
    hemStitches: { value: new Vector2() },
    handleAnchor: { value: new Vector4() },
  };
  private shapeKey = '';

  readonly bounds = new Box3();
  readonly mesh = new Mesh(
    new BufferGeometry(),
    new ShaderMaterial({ uniforms: this.uniforms, vertexShader, fragmentShader, side: DoubleSide }),
  );

  /** Rebuilds the geometry only when more than the color differs from the last appearance. */
  setAppearance(appearance: ProductAppearance): void {
    const { color, ...shape } = appearance;
    const { fabricColor, threadContrast } = this.uniforms;
    fabricColor.value.set(color ?? '#FFFFFF');
    const knitContrast = isHeather(fabricColor.value) ? 0.6 : 0.13;
    threadContrast.value = shape.type === 'tshirt' ? knitContrast : 0.3;

    const shapeKey = JSON.stringify(shape);
    if (shapeKey !== this.shapeKey) {
      this.shapeKey = shapeKey;
      this.setShape(appearance);
    }
  }

  setArtwork(image: HTMLImageElement): void {
    const texture = new Texture(image);
    texture.flipY = false;
    texture.premultiplyAlpha = true;
    texture.anisotropy = 4;
    texture.needsUpdate = true;
    this.uniforms.artwork.value.dispose();
    this.uniforms.artwork.value = texture;
  }

  private setShape({ type, bodyMm, printAreaMm }: ProductAppearance): void {
    const { printArea, threadMap, threadTileSize, hemStitches, handleAnchor } = this.uniforms;
    const setPrintTop = (top: number) =>
      printArea.value.set(-printAreaMm.w / 2, top, printAreaMm.w, printAreaMm.h);
    threadMap.value.dispose();
    this.mesh.geometry.dispose();

    if (type === 'tshirt') {
      this.mesh.geometry = createGeometry(
        createShirtMesh(bodyMm, decodeInt16Array(DRAPED_SHIRT_BASE64)),
        new Float32Array(decodeInt16Array(SHIRT_OCCLUSION_BASE64)).map(
          value => value / OCCLUSION_SCALE,
        ),
      );
      setPrintTop(getShirtPrintTop(bodyMm));
      threadMap.value = createKnitMap();
      threadTileSize.value = THREADS_PER_TILE * KNIT_PITCH_MM;
      hemStitches.value.set(18, 23);
      handleAnchor.value.set(0, 0, 0, 0);
    } else {
      const { printTop, hemHeight, handleSpan, handleWidth } = getToteDimensions(
        bodyMm,
        printAreaMm,
      );
      const toteMesh = createToteMesh(bodyMm, printAreaMm);
      this.mesh.geometry = createGeometry(toteMesh, computeOcclusion(toteMesh));
      setPrintTop(printTop);
      threadMap.value = createWeaveMap();
      threadTileSize.value = THREADS_PER_TILE * WEAVE_PITCH_MM;
      hemStitches.value.set(4, hemHeight);
      handleAnchor.value.set(
        handleSpan / 2,
        hemHeight / 2 + 2,
        handleWidth / 2 - 2,
        hemHeight / 2 - 2,
      );
    }
    this.bounds.setFromObject(this.mesh);
  }
}
