import type { DrawContext, SkiaApi } from '../drawContext';
import type { SkRuntimeEffect, SkShader } from '../skiaTypes';

type ShaderFactory = (context: DrawContext, input: SkShader, uniforms: number[]) => SkShader;

/** Returns a factory for the SkSL shader `source`, which has one child and is compiled on first use. */
export function defineRuntimeShader(source: string): ShaderFactory {
  const effects = new WeakMap<SkiaApi, SkRuntimeEffect>();
  return ({ skia, trackResource }, input, uniforms) => {
    const effect = effects.get(skia) ?? skia.RuntimeEffect.Make(source);
    if (!effect) {
      throw new Error(`Cannot compile the SkSL source: ${source}`);
    }
    effects.set(skia, effect);
    return trackResource(effect.makeShaderWithChildren(uniforms, [input]));
  };
}
