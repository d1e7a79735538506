/** Writes the icons, launch screen logos and colors of both native projects from the brand package. */
import { palettes, createLogoSvg } from '@surimono/brand';
import { Buffer } from 'node:buffer';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const IOS_ASSET_DIRECTORY = 'ios/Surimono/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
/** The size of the logo in LaunchView, which continues the launch screen. */
const LAUNCH_LOGO_SIZE_DP = 96;
const ANDROID_LAUNCH_CANVAS_DP = 288;
const ICON_LOGO_RATIO = 0.74;
/** Every adaptive icon mask keeps the central 66 dp of 108, and shows about 72. */
const ADAPTIVE_ICON_LOGO_RATIO = (ICON_LOGO_RATIO * 72) / 108;
/** For icons that the system tints. */
const MONOCHROME_COLORS = { textPrimary: '#FFFFFF', accentFill: '#FFFFFF80' };

interface ImageOptions {
  sizePx: number;
  colors: Parameters<typeof createLogoSvg>[0];
  logoRatio?: number;
  backgroundColor?: string;
  cornerRadiusRatio?: number;
}

async function writeAsset(filePath: string, content: string | Buffer) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

async function writeImage(filePath: string, options: ImageOptions) {
  const { sizePx, colors, logoRatio = 1, backgroundColor, cornerRadiusRatio = 0 } = options;
  const offsetPx = (sizePx * (1 - logoRatio)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
    <rect width="100%" height="100%" rx="${sizePx * cornerRadiusRatio}" fill="${backgroundColor ?? 'none'}"/>
    <g transform="translate(${offsetPx} ${offsetPx}) scale(${logoRatio})">${createLogoSvg(colors)}</g>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  const isOpaque = backgroundColor !== undefined && cornerRadiusRatio === 0;
  await writeAsset(filePath, await (isOpaque ? image.removeAlpha() : image).png().toBuffer());
}

function describeAppearance(value: string) {
  return value === 'light' ? {} : { appearances: [{ appearance: 'luminosity', value }] };
}

function writeCatalogEntry(name: string, contents: object) {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  return writeAsset(`${IOS_ASSET_DIRECTORY}/${name}/Contents.json`, `${json}\n`);
}

async function writeIosIcons() {
  const images = [];
  for (const [appearance, colors] of Object.entries({ ...palettes, tinted: MONOCHROME_COLORS })) {
    const filename = `${appearance}.png`;
    await writeImage(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/${filename}`, {
      sizePx: 1024,
      colors,
      logoRatio: ICON_LOGO_RATIO,
      backgroundColor: 'surfaceBase' in colors ? colors.surfaceBase : '#000000',
    });
    images.push({
      ...describeAppearance(appearance),
      filename,
      idiom: 'universal',
      platform: 'ios',
      size: '1024x1024',
    });
  }
  await writeCatalogEntry('AppIcon.appiconset', { images });
}

async function writeIosLaunchAssets() {
  const images = [];
  const surfaceColors = [];
  for (const [appearance, colors] of Object.entries(palettes)) {
    const variant = { ...describeAppearance(appearance), idiom: 'universal' };
    for (const scale of [2, 3]) {
      const filename = `${appearance}@${scale}x.png`;
      await writeImage(`${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/${filename}`, {
        sizePx: LAUNCH_LOGO_SIZE_DP * scale,
        colors,
      });
      images.push({ ...variant, filename, scale: `${scale}x` });
    }
    const [red, green, blue] = colors.surfaceBase.match(/\w\w/g)!.map(channel => `0x${channel}`);
    surfaceColors.push({
      ...variant,
      color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
    });
  }
  await writeCatalogEntry('LaunchLogo.imageset', { images });
  await writeCatalogEntry('SurfaceBase.colorset', { colors: surfaceColors });
}

async function writeAndroidIcons() {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const basePath = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher`;
    await writeImage(`${basePath}.png`, {
      sizePx: 48 * scale,
      colors: palettes.light,
      logoRatio: ICON_LOGO_RATIO,
      backgroundColor: palettes.light.surfaceBase,
      cornerRadiusRatio: 0.2,
    });
    const layer = { sizePx: 108 * scale, logoRatio: ADAPTIVE_ICON_LOGO_RATIO };
    await writeImage(`${basePath}_foreground.png`, { ...layer, colors: palettes.light });
    await writeImage(`${basePath}_monochrome.png`, { ...layer, colors: MONOCHROME_COLORS });
  }
}

async function writeAndroidLaunchAssets() {
  for (const [appearance, colors] of Object.entries(palettes)) {
    const qualifier = appearance === 'dark' ? '-night' : '';
    await writeImage(`${ANDROID_RESOURCE_DIRECTORY}/drawable${qualifier}-xxxhdpi/launch_logo.png`, {
      sizePx: ANDROID_LAUNCH_CANVAS_DP * ANDROID_DENSITIES.xxxhdpi,
      colors,
      logoRatio: LAUNCH_LOGO_SIZE_DP / ANDROID_LAUNCH_CANVAS_DP,
    });
    await writeAsset(
      `${ANDROID_RESOURCE_DIRECTORY}/values${qualifier}/colors.xml`,
      `<resources>
    <color name="accent_fill">${colors.accentFill}</color>
    <color name="launcher_background">${palettes.light.surfaceBase}</color>
    <color name="surface_base">${colors.surfaceBase}</color>
</resources>
`,
    );
  }
}

await writeIosIcons();
await writeIosLaunchAssets();
await writeAndroidIcons();
await writeAndroidLaunchAssets();
