import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Configuration } from '../../configuration';

export type ModelSettings = Configuration['segmentation']['model'];

/** The ImageNet statistics that U²-Net and its successors were trained with. */
const CHANNEL_STATISTICS = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];

export function loadModel({ path, threadCount }: ModelSettings): Promise<InferenceSession> {
  return InferenceSession.create(path, {
    intraOpNumThreads: threadCount,
    // The memory pattern allocates a second arena, and spinning takes cores from the image codecs.
    enableMemPattern: false,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
}

function createInputTensor(rgb: Uint8Array, sidePx: number): Tensor {
  const pixelCount = sidePx * sidePx;
  const maxValue = rgb.reduce((maximum, value) => Math.max(maximum, value), 1);
  const values = new Float32Array(3 * pixelCount);
  CHANNEL_STATISTICS.forEach(({ mean, deviation }, channel) => {
    for (let index = 0; index < pixelCount; index++) {
      values[channel * pixelCount + index] =
        (rgb[3 * index + channel]! / maxValue - mean) / deviation;
    }
  });
  return new Tensor('float32', values, [1, 3, sidePx, sidePx]);
}

/** Returns the foreground probability of each pixel of a square RGB image, normalized to 0–1. */
export async function predictMask(
  session: InferenceSession,
  rgb: Uint8Array,
  sidePx: number,
): Promise<Float32Array> {
  const outputName = session.outputNames[0]!;
  const outputs = await session.run({ [session.inputNames[0]!]: createInputTensor(rgb, sidePx) }, [
    outputName,
  ]);
  const { data, dims } = outputs[outputName]!;
  if (!(data instanceof Float32Array) || data.length !== sidePx * sidePx) {
    throw new Error(`Expected a float32 output of ${sidePx}x${sidePx}, got ${dims.join('x')}`);
  }
  const minimum = data.reduce((first, second) => Math.min(first, second));
  const maximum = data.reduce((first, second) => Math.max(first, second));
  return data.map(value => (value - minimum) / (maximum - minimum || 1));
}
