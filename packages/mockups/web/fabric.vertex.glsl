attribute vec2 pattern;
// Seam distance, hem distance, index into PANEL_MATERIALS.
attribute vec3 construction;
attribute vec4 outerOcclusion;
attribute float innerOcclusion;

varying vec3 vPosition;
varying vec3 vNormal;
varying vec2 vPattern;
varying vec3 vConstruction;
varying vec4 vOuterOcclusion;
varying float vInnerOcclusion;

void main() {
  vec4 viewPosition = modelViewMatrix * vec4(position, 1.0);
  vPosition = viewPosition.xyz;
  vNormal = normalMatrix * normal;
  vPattern = pattern;
  vConstruction = construction;
  vOuterOcclusion = vec4(normalMatrix * outerOcclusion.xyz, outerOcclusion.w);
  vInnerOcclusion = innerOcclusion;
  gl_Position = projectionMatrix * viewPosition;
}
