import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const ANDROID_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/app/src/main/res');
const IOS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'ios/Towerhall/Images.xcassets');

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

const TILE_COLOR = '#1E40AF';
const TOWERS = readFileSync(path.join(PROJECT_DIRECTORY, 'assets/towers.svg'), 'utf8');
const MONOCHROME_TOWERS = readFileSync(
  path.join(PROJECT_DIRECTORY, 'assets/towers-monochrome.svg'),
  'utf8',
);
const ROUNDED_TILE = `<rect width="100%" height="100%" rx="25%" fill="${TILE_COLOR}"/>${TOWERS}`;

/** Sizes are in density-independent pixels. The artwork is centered on the canvas. */
interface IconLayout {
  artwork: string;
  canvasSize: number;
  artworkSize: number;
}

const ANDROID_ICONS: (IconLayout & { type: string; name: string })[] = [
  { type: 'mipmap', name: 'ic_launcher', artwork: ROUNDED_TILE, canvasSize: 48, artworkSize: 44 },
  // A launcher shows the central 72 dp of an adaptive icon's layers.
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    artwork: TOWERS,
    canvasSize: 108,
    artworkSize: 66,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    artwork: MONOCHROME_TOWERS,
    canvasSize: 108,
    artworkSize: 66,
  },
  // The artwork's own margin is cropped, so that the towers fill the status bar icon.
  {
    type: 'drawable',
    name: 'ic_notification',
    artwork: MONOCHROME_TOWERS,
    canvasSize: 24,
    artworkSize: 34,
  },
  // Android masks the launch logo with a circle of 192 dp.
  {
    type: 'drawable',
    name: 'launch_logo',
    artwork: ROUNDED_TILE,
    canvasSize: 288,
    artworkSize: 120,
  },
];

function renderIcon({ artwork, canvasSize, artworkSize }: IconLayout, scale: number) {
  const pixelSize = canvasSize * scale;
  const offset = (canvasSize - artworkSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${canvasSize} ${canvasSize}">
      <svg x="${offset}" y="${offset}" width="${artworkSize}" height="${artworkSize}">${artwork}</svg>
    </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

async function writeAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const icon of ANDROID_ICONS) {
      const outputDirectory = path.join(ANDROID_DIRECTORY, `${icon.type}-${density}`);
      mkdirSync(outputDirectory, { recursive: true });
      await renderIcon(icon, scale).toFile(path.join(outputDirectory, `${icon.name}.png`));
    }
  }
}

async function writeIosIcons(): Promise<void> {
  const appIcon = { artwork: TOWERS, canvasSize: 1024, artworkSize: 1024 };
  // The App Store rejects an alpha channel in the default icon. iOS fills the dark icon's background.
  await renderIcon(appIcon, 1)
    .flatten({ background: TILE_COLOR })
    .toFile(path.join(IOS_DIRECTORY, 'AppIcon.appiconset/icon.png'));
  await renderIcon(appIcon, 1).toFile(path.join(IOS_DIRECTORY, 'AppIcon.appiconset/icon-dark.png'));

  const launchLogo = { artwork: ROUNDED_TILE, canvasSize: 120, artworkSize: 120 };
  for (const scale of IOS_SCALES) {
    const outputPath = path.join(IOS_DIRECTORY, `LaunchLogo.imageset/logo@${scale}x.png`);
    await renderIcon(launchLogo, scale).toFile(outputPath);
  }
}

Promise.all([writeAndroidIcons(), writeIosIcons()]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
