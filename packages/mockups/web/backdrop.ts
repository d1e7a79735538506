import { CanvasTexture, SRGBColorSpace } from 'three';

const TEXTURE_SIZE_PX = 512;

/** From the center outward. Mid-tones in both themes, so that white and black both stand out. */
const BACKDROP_COLORS = {
  light: ['#DDDAD7', '#D5D2CF', '#CAC7C3', '#C1BEBA'],
  dark: ['#6E6E75', '#5E5E65', '#45454B', '#323237'],
};

function listBackdropColors(isDark: boolean): string[] {
  return BACKDROP_COLORS[isDark ? 'dark' : 'light'];
}

/** Returns a studio wall, lit behind the product, as a CSS image. It costs nothing per frame. */
export function getBackdropGradient(isDark: boolean): string {
  return `radial-gradient(${listBackdropColors(isDark).join()})`;
}

/** Returns the same wall as a texture, for a capture. */
export function createBackdropTexture(isDark: boolean): CanvasTexture {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = TEXTURE_SIZE_PX;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('getContext("2d") returned null');
  }
  const center = TEXTURE_SIZE_PX / 2;
  const gradient = context.createRadialGradient(
    center,
    center,
    0,
    center,
    center,
    center * Math.SQRT2,
  );
  const colors = listBackdropColors(isDark);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, TEXTURE_SIZE_PX, TEXTURE_SIZE_PX);
  const texture = new CanvasTexture(canvas);
  texture.colorSpace = SRGBColorSpace;
  return texture;
}
