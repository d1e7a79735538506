import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { computeOcclusion, OCCLUSION_SCALE } from '../meshes/occlusion';
import { createShirtMesh } from '../meshes/shirtMesh';
import { REFERENCE_SHIRT_MM } from '../src/dimensions';
import { drapeShirt } from './drapeShirt';

const WEB_DIRECTORY = new URL('../web/', import.meta.url);

function encodeBase64Literal(values: Int16Array): string {
  return JSON.stringify(Buffer.from(values.buffer).toString('base64'));
}

/** Returns the 3D viewer as one HTML page that requests nothing. */
export async function buildViewer(): Promise<string> {
  const drapedShirt = drapeShirt();
  // Occlusion does not depend on scale, so every size shares that of the reference shirt.
  const shirtOcclusion = Int16Array.from(
    computeOcclusion(createShirtMesh(REFERENCE_SHIRT_MM, drapedShirt)),
    value => Math.round(value * OCCLUSION_SCALE),
  );
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('main.ts', WEB_DIRECTORY))],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari15', 'chrome90'],
    loader: { '.glsl': 'text' },
    define: {
      DRAPED_SHIRT_BASE64: encodeBase64Literal(drapedShirt),
      SHIRT_OCCLUSION_BASE64: encodeBase64Literal(shirtOcclusion),
    },
  });
  const script = outputFiles.map(file => file.text).join('');
  const page = await readFile(new URL('index.html', WEB_DIRECTORY), 'utf8');
  return page.replace('</body>', () => `<script>${script}</script></body>`);
}
