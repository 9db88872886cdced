// Usage: npm run generate:icons
// Renders the launcher, notification and launch screen images from src/assets/svg.
import {generateImageAsync} from '@expo/image-utils';
import {Resvg} from '@resvg/resvg-js';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

/** A square image with the art centred in it. Sizes are in dp or points. */
type ImageLayout = {svgName: string; canvasSize: number; artSize: number};

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_IMAGES: Record<string, ImageLayout> = {
  'mipmap/ic_launcher': {svgName: 'app-icon', canvasSize: 48, artSize: 42},
  'mipmap/ic_launcher_background': {svgName: 'app-icon-background', canvasSize: 108, artSize: 108},
  'mipmap/ic_launcher_foreground': {svgName: 'app-icon-foreground', canvasSize: 108, artSize: 108},
  'mipmap/ic_launcher_monochrome': {svgName: 'logo-mark-monochrome', canvasSize: 108, artSize: 53},
  'drawable/ic_notification': {svgName: 'logo-mark-monochrome', canvasSize: 24, artSize: 22},
  'drawable/splashscreen_logo': {svgName: 'logo-mark', canvasSize: 288, artSize: 128},
};

const IOS_ASSET_DIRECTORY = 'ios/Hushlet/Images.xcassets';
const IOS_LAUNCH_IMAGE_SCALES = {'image.png': 1, 'image@2x.png': 2, 'image@3x.png': 3};
const IOS_LAUNCH_IMAGE: ImageLayout = {svgName: 'logo-mark', canvasSize: 128, artSize: 128};
const IOS_APP_ICON: ImageLayout = {svgName: 'app-icon', canvasSize: 1024, artSize: 1024};

function writeImage(outputPath: string, layout: ImageLayout, scale: number): void {
  const {svgName, canvasSize, artSize} = layout;
  const offset = (canvasSize - artSize) / 2;
  const art = readFileSync(`src/assets/svg/${svgName}.svg`, 'utf8').replace(
    '<svg ',
    `<svg x="${offset}" y="${offset}" width="${artSize}" height="${artSize}" `,
  );
  const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${canvasSize}" height="${canvasSize}">${art}</svg>`;
  const renderer = new Resvg(canvas, {
    fitTo: {mode: 'zoom', value: scale},
    font: {loadSystemFonts: false},
  });

  mkdirSync(path.dirname(outputPath), {recursive: true});
  writeFileSync(outputPath, renderer.render().asPng());
}

function writeAndroidImages(): void {
  for (const [resource, layout] of Object.entries(ANDROID_IMAGES)) {
    const [type, name] = resource.split('/');
    for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
      writeImage(`${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`, layout, scale);
    }
  }
}

function writeIosLaunchImages(): void {
  const directory = `${IOS_ASSET_DIRECTORY}/SplashScreenLogo.imageset`;
  for (const [fileName, scale] of Object.entries(IOS_LAUNCH_IMAGE_SCALES)) {
    writeImage(`${directory}/${fileName}`, IOS_LAUNCH_IMAGE, scale);
  }
}

async function writeIosAppIcon(): Promise<void> {
  const iconPath = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`;
  writeImage(iconPath, IOS_APP_ICON, 1);

  // App Store Connect rejects an icon that has an alpha channel.
  const size = IOS_APP_ICON.canvasSize;
  const {source} = await generateImageAsync(
    {projectRoot: '.'},
    {src: iconPath, width: size, height: size, resizeMode: 'cover', removeTransparency: true},
  );
  writeFileSync(iconPath, source);
}

writeAndroidImages();
writeIosLaunchImages();
writeIosAppIcon();
