import type { SkImage } from '@shopify/react-native-skia';
import { getImageRect, rasterizeRegion, type ImageCodec, type SkiaApi } from '@surimono/renderer';
import { readSrgbConversion } from './iccProfile';

/** Assumes the sRGB transfer curve, which is exact for Display P3 and close for Adobe RGB. */
function convertImage(skia: SkiaApi, image: SkImage, rows: number[][]): SkImage {
  return rasterizeRegion(skia, getImageRect(image), 1, ({ canvas, trackResource }) => {
    const { ColorFilter } = skia;
    const filter = [
      ColorFilter.MakeSRGBToLinearGamma(),
      ColorFilter.MakeMatrix([...rows.flatMap(row => [...row, 0, 0]), 0, 0, 0, 1, 0]),
      ColorFilter.MakeLinearToSRGBGamma(),
    ]
      .map(trackResource)
      .reduce((inner, outer) => trackResource(ColorFilter.MakeCompose(outer, inner)));
    const paint = trackResource(skia.Paint());
    paint.setColorFilter(filter);
    canvas.drawImage(image, 0, 0, paint);
  });
}

/**
 * Converts decoded images to sRGB. Native Skia's CPU surfaces have no color space, so they keep the
 * channel values of a Display P3 photo, which then prints desaturated.
 */
export function withSrgbConversion(skia: SkiaApi, codec: ImageCodec): ImageCodec {
  return {
    ...codec,
    async decodeImage(bytes, maxSidePx) {
      const rows = readSrgbConversion(bytes);
      const image = await codec.decodeImage(bytes, maxSidePx);
      if (!rows) {
        return image;
      }
      try {
        return convertImage(skia, image, rows);
      } finally {
        image.dispose();
      }
    },
  };
}
