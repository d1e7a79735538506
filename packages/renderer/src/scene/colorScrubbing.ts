import type { ImageEffectParameters, ImageLayer } from '@surimono/document';
import type { SceneNode } from './SceneNode';

/** The distance between keyframes of each slider; color is nearly linear over it. */
const KEYFRAME_SPACINGS: Partial<Record<keyof ImageEffectParameters, number>> = {
  intensity: 1,
  saturation: 1,
  warmth: 1,
  brightness: 0.5,
  contrast: 0.5,
};

export function listChangedFields<Value extends object>(first: Value, second: Value) {
  return (Object.keys(first) as (keyof Value)[]).filter(field => first[field] !== second[field]);
}

function findScrubbedField(previous: ImageLayer, layer: ImageLayer) {
  const fields = listChangedFields(previous.imageEffectParameters, layer.imageEffectParameters);
  return fields.length === 1 && listChangedFields(previous, layer).length === 1
    ? fields[0]
    : undefined;
}

/**
 * Recognizes the drag of a color slider from consecutive changes to one field. The node is then
 * shown as a cross-fade of two cached keyframes, at a fraction of the cost of filtering it again.
 */
export function trackColorScrub(previous: SceneNode | undefined, node: SceneNode): SceneNode {
  const { layer } = node;
  // Drawing one keyframe over the other would darken translucent areas.
  if (
    previous?.layer.type !== 'image' ||
    layer.type !== 'image' ||
    layer.opacity < 1 ||
    layer.imageEffectParameters.shadow
  ) {
    return node;
  }
  const field = findScrubbedField(previous.layer, layer);
  const spacing = field && KEYFRAME_SPACINGS[field];
  if (!spacing) {
    return node;
  }
  if (previous.scrub?.field !== field) {
    return { ...node, scrub: { field } };
  }
  const position = Number(layer.imageEffectParameters[field]) / spacing;
  const createKeyframe = (index: number, alpha: number) => {
    const imageEffectParameters = { ...layer.imageEffectParameters, [field]: index * spacing };
    return { node: { ...node, layer: { ...layer, imageEffectParameters } }, alpha };
  };
  const keyframes = [
    createKeyframe(Math.floor(position), 1),
    createKeyframe(Math.ceil(position), position - Math.floor(position)),
  ];
  return { ...node, scrub: { field, keyframes } };
}
