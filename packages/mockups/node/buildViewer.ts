import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { drapeShirt } from './drapeShirt';

const WEB_DIRECTORY = new URL('../web/', import.meta.url);

/** Returns the 3D viewer as one HTML page that requests nothing. */
export async function buildViewer(): Promise<string> {
  const drapedShirt = Buffer.from(drapeShirt().buffer).toString('base64');
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('main.ts', WEB_DIRECTORY))],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari15', 'chrome90'],
    loader: { '.glsl': 'text' },
    define: { DRAPED_SHIRT_BASE64: JSON.stringify(drapedShirt) },
  });
  const script = outputFiles.map(file => file.text).join('');
  const page = await readFile(new URL('index.html', WEB_DIRECTORY), 'utf8');
  return page.replace('</body>', () => `<script>${script}</script></body>`);
}
