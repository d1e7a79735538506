/** The result of `drapeShirt`, defined by the build. */
declare const DRAPED_SHIRT_BASE64: string;
/** The occlusion of the draped shirt, multiplied by `OCCLUSION_SCALE`. */
declare const SHIRT_OCCLUSION_BASE64: string;

declare module '*.glsl' {
  const source: string;
  export default source;
}
