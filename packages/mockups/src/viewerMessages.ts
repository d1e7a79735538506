import { z } from 'zod';
import type { ProductAppearance } from './types';

/** A message from the app to the 3D viewer page. */
export type ViewerCommand =
  | { type: 'setProduct'; appearance: ProductAppearance }
  /** `dataUri` is an image of exactly the print area. */
  | { type: 'setArtwork'; dataUri: string }
  /** The insets are the CSS pixels of the page that the app's controls cover. */
  | { type: 'setStage'; isDark: boolean; topInset: number; bottomInset: number }
  /** Turns to a side and resets the zoom. 0 is the front. */
  | { type: 'setAzimuth'; degrees: number }
  | { type: 'captureView' };

/** A message from the 3D viewer page to the app. */
export const viewerEventSchema = z.discriminatedUnion('type', [
  /** The page has loaded, or reloaded, and has no state. */
  z.object({ type: z.literal('ready') }),
  /** The product is on screen with its artwork, and the camera is at rest. */
  z.object({ type: z.literal('rendered'), azimuthDegrees: z.number() }),
  z.object({ type: z.literal('captured'), jpegBase64: z.string() }),
  z.object({ type: z.literal('failed'), message: z.string() }),
]);

export type ViewerEvent = z.infer<typeof viewerEventSchema>;
