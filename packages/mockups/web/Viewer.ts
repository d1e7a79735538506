import { ImageLoader, Scene, WebGLRenderer } from 'three';
import type { ProductAppearance } from '../src/types';
import type { ViewerCommand, ViewerEvent } from '../src/viewerMessages';
import { createBackdropTexture, getBackdropGradient } from './backdrop';
import { ContactShadow } from './ContactShadow';
import { OrbitCamera, type Viewport } from './OrbitCamera';
import { ProductModel } from './ProductModel';

const SHIRT_FLOOR_GAP_MM = 40;
const MAX_PIXEL_RATIO = 2.5;
const CAPTURE_VIEWPORT = { width: 1600, height: 1600, topInset: 0, bottomInset: 0 };

/** Shows one product in a studio. It draws a frame only after something has changed. */
export class Viewer {
  private readonly renderer = new WebGLRenderer({ antialias: true, alpha: true });
  private readonly scene = new Scene();
  private readonly model = new ProductModel();
  private readonly shadow = new ContactShadow();
  private readonly orbit = new OrbitCamera(this.renderer.domElement, () => this.requestFrame());
  private isDark = false;
  private insets = { topInset: 0, bottomInset: 0 };
  private hasArtwork = false;
  private isFrameRequested = false;

  constructor(private readonly sendEvent: (event: ViewerEvent) => void) {
    this.scene.add(this.model.mesh, this.shadow.mesh);
    // Compositing an empty canvas would delay the first frame.
    this.renderer.domElement.style.display = 'none';
    document.body.append(this.renderer.domElement);
    this.renderer.domElement.addEventListener('webglcontextrestored', () => this.requestFrame());
    window.addEventListener('resize', () => this.fitWindow());
  }

  async runCommand(command: ViewerCommand): Promise<void> {
    switch (command.type) {
      case 'setProduct':
        this.setProduct(command.appearance);
        return;
      case 'setArtwork':
        this.model.setArtwork(await new ImageLoader().loadAsync(command.dataUri));
        this.hasArtwork = true;
        this.requestFrame();
        return;
      case 'setStage':
        this.isDark = command.isDark;
        this.renderer.domElement.style.background = getBackdropGradient(command.isDark);
        this.insets = { topInset: command.topInset, bottomInset: command.bottomInset };
        break;
      case 'setAzimuth':
        this.orbit.rotateToAzimuth(command.degrees);
        return;
      case 'captureView':
        this.captureView();
        break;
    }
    this.fitWindow();
  }

  private setProduct(appearance: ProductAppearance): void {
    this.model.setAppearance(appearance);
    // A shirt hangs above the floor; a bag stands on it.
    this.shadow.fitGeometry(
      this.model.mesh.geometry,
      this.model.bounds,
      appearance.type === 'tshirt' ? SHIRT_FLOOR_GAP_MM : 0,
    );
    this.fitWindow();
    // The GPU process compiles the shaders while the app is still drawing the artwork.
    this.renderer.compile(this.scene, this.orbit.camera);
    this.renderer.getContext().flush();
  }

  private captureView(): void {
    this.fitViewport(CAPTURE_VIEWPORT, 1);
    this.scene.background = createBackdropTexture(this.isDark);
    this.renderer.render(this.scene, this.orbit.camera);
    this.scene.background.dispose();
    this.scene.background = null;
    const dataUri = this.renderer.domElement.toDataURL('image/jpeg', 0.92);
    this.sendEvent({ type: 'captured', jpegBase64: dataUri.slice(dataUri.indexOf(',') + 1) });
  }

  private fitViewport(viewport: Viewport, pixelRatio: number): void {
    this.renderer.setDrawingBufferSize(viewport.width, viewport.height, pixelRatio);
    this.orbit.fitBounds(this.model.bounds, viewport);
  }

  private fitWindow(): void {
    const { innerWidth: width, innerHeight: height } = window;
    // The page has no size while another screen covers it.
    if (width > 0 && height > 0 && !this.model.bounds.isEmpty()) {
      this.fitViewport(
        { width, height, ...this.insets },
        Math.min(devicePixelRatio, MAX_PIXEL_RATIO),
      );
      this.requestFrame();
    }
  }

  private requestFrame(): void {
    if (this.isFrameRequested || !this.hasArtwork || this.model.bounds.isEmpty()) {
      return;
    }
    this.isFrameRequested = true;
    requestAnimationFrame(() => {
      const isMoving = this.orbit.advanceTransition();
      this.isFrameRequested = false;
      this.renderer.render(this.scene, this.orbit.camera);
      this.renderer.domElement.style.display = '';
      if (isMoving) {
        this.requestFrame();
      } else if (!this.orbit.isDragging) {
        this.sendEvent({ type: 'rendered', azimuthDegrees: this.orbit.getAzimuthDegrees() });
      }
    });
  }
}
