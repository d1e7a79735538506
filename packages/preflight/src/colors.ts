import { resolvePalette, type Fill, type Gradient, type Layer } from '@surimono/document';
import { colord, extend, type AnyColor } from 'colord';
import labPlugin from 'colord/plugins/lab';

extend([labPlugin]);

type ColorMapper = (color: string) => string;

export function getAlpha(color: string): number {
  return colord(color).alpha();
}

export function removeAlpha(color: string): string {
  return color.slice(0, 7);
}

/** Returns CIELAB lightness, from 0 to 100. */
export function getLightness(color: string): number {
  return colord(color).toLab().l;
}

/** Returns the CIEDE2000 difference: 0 for equal colors, 100 for black and white. */
export function getColorDifference(first: AnyColor, second: AnyColor): number {
  return colord(first).delta(second) * 100;
}

/** Returns an opaque color with the hue of `color` and the given CIELAB lightness. */
export function setLightness(color: string, lightness: number): string {
  return colord({ ...colord(color).toLab(), l: lightness, alpha: 1 })
    .toHex()
    .toUpperCase();
}

function mapGradientColors(gradient: Gradient, mapColor: ColorMapper): Gradient {
  return {
    ...gradient,
    stops: gradient.stops.map(stop => ({ ...stop, color: mapColor(stop.color) })),
  };
}

export function mapFillColors(fill: Fill, mapColor: ColorMapper): Fill {
  return fill.type === 'solid'
    ? { ...fill, color: mapColor(fill.color) }
    : mapGradientColors(fill, mapColor);
}

/** Replaces the colors of a layer. `mapEffectColor` receives those of its text or image effects. */
export function mapLayerColors(
  layer: Layer,
  mapColor: ColorMapper,
  mapEffectColor = mapColor,
): Layer {
  const mapEffect = <Effect extends { color: string }>(effect: Effect): Effect => ({
    ...effect,
    color: mapEffectColor(effect.color),
  });
  switch (layer.type) {
    case 'text': {
      const effects = layer.textEffectParameters;
      return {
        ...layer,
        fill: effects.hollow ? layer.fill : mapFillColors(layer.fill, mapColor),
        textEffectParameters: {
          ...effects,
          strokes: effects.strokes.map(mapEffect),
          shadows: effects.shadows.map(mapEffect),
          extrusion: effects.extrusion && mapEffect(effects.extrusion),
          label: effects.label && mapEffect(effects.label),
        },
      };
    }
    case 'image': {
      const effects = layer.imageEffectParameters;
      return {
        ...layer,
        imageEffectParameters: {
          ...effects,
          outline: effects.outline && mapEffect(effects.outline),
          shadow: effects.shadow && mapEffect(effects.shadow),
        },
      };
    }
    case 'illustration':
      return { ...layer, colours: resolvePalette(layer).map(color => mapColor(color)) };
    case 'shape':
      return {
        ...layer,
        fill: layer.fill && mapFillColors(layer.fill, mapColor),
        stroke: layer.stroke && { ...layer.stroke, color: mapColor(layer.stroke.color) },
        qrBackgroundColor:
          layer.shape === 'qrCode' && layer.qrBackgroundColor
            ? mapEffectColor(layer.qrBackgroundColor)
            : layer.qrBackgroundColor,
      };
    case 'gradient':
      return { ...layer, gradient: mapGradientColors(layer.gradient, mapColor) };
  }
}

/** Returns every color that a layer draws with, apart from those of images and emoji. */
export function listInkColors(layer: Layer): string[] {
  const colors: string[] = [];
  mapLayerColors(layer, color => {
    colors.push(color);
    return color;
  });
  return colors;
}
