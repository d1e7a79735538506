// Lengths are millimeters. The lights are fixed to the camera, like a studio around a turntable.

uniform vec3 fabricColor;
// Premultiplied sRGB.
uniform sampler2D artwork;
// Left, top, width and height on the pattern.
uniform vec4 printArea;
// Relief maps: slope in red and green, height in blue.
uniform sampler2D threadMap;
uniform sampler2D wrinkleMap;
uniform float threadTileSize;
uniform float threadContrast;
// Distances of the two rows of stitches from a hemmed edge.
uniform vec2 hemStitches;
// Center and half size of the stitched box that holds a handle; zero size for none.
uniform vec4 handleAnchor;

varying vec3 vPosition;
varying vec3 vNormal;
varying vec2 vPattern;
varying vec3 vConstruction;
varying vec4 vOuterOcclusion;
varying float vInnerOcclusion;

const int PRINTED = 0;
const int RIB = 2;
const int WEBBING = 3;
const float TAU = 6.2831853;
const float ARTWORK_MIP_BIAS = -0.4;
const vec3 KEY_LIGHT = normalize(vec3(-0.66, 0.46, 0.6));
const vec3 FILL_LIGHT = normalize(vec3(0.75, 0.05, 0.65));
const vec3 RIM_LIGHT = normalize(vec3(0.7, 0.55, -0.45));

float square(float value) {
  return value * value;
}

// A Gaussian line that keeps its integral when a pixel is wider than it.
float getLineCoverage(float offset, float width, float pixelSize) {
  float filteredWidth = max(width, 0.7 * pixelSize);
  return exp(-square(offset / filteredWidth)) * width / filteredWidth;
}

float getGrooveSlope(float offset, float width) {
  return offset / width * exp(-square(offset / width));
}

vec2 getScreenGradient(float value) {
  return vec2(dFdx(value), dFdy(value));
}

vec3 perturbNormal(vec3 normal, vec2 heightGradient) {
  vec3 stepX = dFdx(vPosition);
  vec3 axisX = cross(dFdy(vPosition), normal);
  vec3 axisY = cross(normal, stepX);
  float area = dot(stepX, axisX);
  vec3 slope = sign(area) * (heightGradient.x * axisX + heightGradient.y * axisY);
  return normalize(max(abs(area), 1e-6) * normal - slope);
}

float getAnchorStitchDistance() {
  vec2 offset = abs(vec2(abs(vPattern.x), vPattern.y) - handleAnchor.xy);
  float box = max(offset.x - handleAnchor.z, offset.y - handleAnchor.w);
  float diagonal = abs(dot(offset, normalize(vec2(handleAnchor.w, -handleAnchor.z))));
  return box > 0.0 ? box : min(-box, diagonal);
}

float getIrradiance(vec3 normal, vec3 light, vec4 occlusion) {
  float visibility = 1.0 - smoothstep(0.0, 1.0, 0.8 * occlusion.w + 1.7 * dot(occlusion.xyz, light));
  return visibility * square(clamp(0.62 * dot(normal, light) + 0.38, 0.0, 1.0));
}

void main() {
  int material = int(vConstruction.z + 0.5);
  float seamDistance = vConstruction.x;
  float hemDistance = vConstruction.y;
  vec2 patternGradientX = getScreenGradient(vPattern.x);
  vec2 patternGradientY = getScreenGradient(vPattern.y);
  float pixelSize = max(length(patternGradientX), length(patternGradientY));

  vec3 thread = texture2D(threadMap, vPattern / threadTileSize).rgb * 2.0 - 1.0;
  vec3 wrinkle = texture2D(wrinkleMap, vPattern / vec2(330.0, 520.0)).rgb * 2.0 - 1.0;
  vec3 pucker = texture2D(wrinkleMap, vPattern / 84.0).rgb * 2.0 - 1.0;
  vec2 puckerWeight = exp(-vec2(abs(hemDistance - hemStitches.y) / 13.0, seamDistance / 9.0));
  vec2 slope = 0.3 * thread.xy + 0.1 * wrinkle.xy + 0.3 * puckerWeight * pucker.xy;
  float shade = 1.0;

  if (material >= RIB) {
    float ribPitch = material == RIB ? 2.6 : 1.9;
    float ribContrast = 1.0 - smoothstep(0.3, 0.55, length(patternGradientX) / ribPitch);
    slope.x += 0.4 * ribContrast * sin(TAU * vPattern.x / ribPitch);
    shade -= 0.08 + 0.06 * ribContrast * cos(TAU * vPattern.x / ribPitch);
  }

  vec2 hemOffsets = hemDistance - hemStitches;
  float stitchDistance = min(abs(hemOffsets.x), abs(hemOffsets.y));
  if (material == WEBBING) {
    stitchDistance = abs(seamDistance - 3.0);
  } else if (handleAnchor.z > 0.0 && hemDistance < 2.0 * hemStitches.y) {
    stitchDistance = min(stitchDistance, getAnchorStitchDistance());
  }
  float dash = smoothstep(-0.9, -0.3, sin(TAU * (vPattern.x + 0.8 * vPattern.y) / 3.4));
  float stitch = getLineCoverage(stitchDistance, 0.3, pixelSize) * mix(dash, 0.7, smoothstep(0.6, 1.4, pixelSize));
  shade -= 0.24 * getLineCoverage(stitchDistance, 0.75, pixelSize);
  shade -= 0.3 * getLineCoverage(seamDistance, 0.8, pixelSize);

  vec3 normal = perturbNormal(
    normalize(gl_FrontFacing ? vNormal : -vNormal),
    slope.x * patternGradientX + slope.y * patternGradientY +
      0.9 * getGrooveSlope(seamDistance, 3.2) * getScreenGradient(seamDistance) +
      0.4 * (getGrooveSlope(hemOffsets.x, 2.0) + getGrooveSlope(hemOffsets.y, 2.4)) * getScreenGradient(hemDistance)
  );

  vec2 artworkPosition = (vPattern - printArea.xy) / printArea.zw;
  vec2 edgeDistance = (0.5 - abs(artworkPosition - 0.5)) * printArea.zw;
  vec4 artworkGradient = exp2(ARTWORK_MIP_BIAS) * vec4(dFdx(artworkPosition), dFdy(artworkPosition));
  float inkCoverage = material == PRINTED && gl_FrontFacing
    ? clamp(min(edgeDistance.x, edgeDistance.y) / pixelSize + 0.5, 0.0, 1.0)
    : 0.0;
  vec4 ink = vec4(0.0);
  // Anisotropic sampling is expensive, and most of the cloth is outside the print area.
  if (inkCoverage > 0.0) {
    ink = inkCoverage * textureGrad(artwork, artworkPosition, artworkGradient.xy, artworkGradient.zw);
  }
  // Composited in sRGB, as the editor does. Ink fills the weave and hides most of its contrast.
  vec3 surfaceColor = sRGBTransferOETF(vec4(fabricColor, 1.0)).rgb * (1.0 - ink.a) + ink.rgb;
  vec3 albedo = sRGBTransferEOTF(vec4(surfaceColor, 1.0)).rgb;
  shade *= 1.0 + mix(threadContrast, 0.07, ink.a) * thread.z;
  albedo += stitch * (0.25 * albedo + 0.035);

  // Back faces also show along the silhouette, where the dark interior would leave specks.
  float interiorWeight = gl_FrontFacing ? 0.0 : smoothstep(0.1, 0.35, dot(normalize(vNormal), normalize(vPosition)));
  vec4 occlusion = mix(vOuterOcclusion, vec4(0.0, 0.0, 0.0, vInnerOcclusion), interiorWeight);
  float key = getIrradiance(normal, KEY_LIGHT, occlusion);
  float fill = getIrradiance(normal, FILL_LIGHT, occlusion);
  float rim = getIrradiance(normal, RIM_LIGHT, occlusion);
  // Light that the cloth blocks partly returns in the cloth's color.
  vec3 ambient = (0.27 + 0.06 * normal.y) * mix(vec3(1.0), 0.42 * fabricColor, min(occlusion.w, 1.0));
  vec3 diffuse = albedo * (ambient + 0.88 * key + 0.25 * fill + 0.25 * rim);
  // Fibers scatter light at grazing angles, which is what shows the form of black cloth.
  float grazing = 1.0 - clamp(dot(normal, normalize(-vPosition)), 0.0, 1.0);
  float sheen = 0.024 * (1.0 - 0.6 * ink.a) * key * key + (0.085 * key + 0.04 * fill + 0.16 * rim) * grazing * grazing;
  vec3 color = (diffuse + sheen * (0.8 + albedo)) * shade;

  // A soft shoulder keeps detail in white cloth and leaves the ink's hue alone.
  float peak = max(color.r, max(color.g, color.b));
  color *= peak > 0.76 ? (1.0 - 0.0576 / (peak - 0.52)) / peak : 1.0;
  gl_FragColor = linearToOutputTexel(vec4(color, 1.0));
}
