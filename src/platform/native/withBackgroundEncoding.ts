import { encodeSkiaImage, type ImageCodec } from '@surimono/renderer';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

/** Encodes on another thread, because Skia's encoders block and a print file takes them seconds. */
export function withBackgroundEncoding(codec: ImageCodec): ImageCodec {
  let runtime: WorkletRuntime | undefined;
  return {
    ...codec,
    async encodeImage(image, format, quality) {
      runtime ??= createWorkletRuntime({ name: 'imageEncoder' });
      return runOnRuntimeAsync(runtime, encodeSkiaImage, image, format, quality);
    },
  };
}
