import sharp, { type Sharp } from 'sharp';

const ICON_SOURCE_PATH = 'assets/icon.svg';
const ICON_BACKGROUND_COLOR = '#047857';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_CATALOG_DIRECTORY = 'ios/Steadyline/Images.xcassets';
const SPLASH_LOGO_SIZE_PT = 100;

/** For Android 7. Later versions use the vector drawables of the adaptive icon. */
const LAUNCHER_SIZE_PX_BY_DENSITY = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

function renderIcon(sizePx: number): Sharp {
  return sharp(ICON_SOURCE_PATH).resize(sizePx);
}

async function generateIcons(): Promise<void> {
  for (const [density, sizePx] of Object.entries(LAUNCHER_SIZE_PX_BY_DENSITY)) {
    await renderIcon(sizePx).toFile(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
    );
  }

  // The App Store rejects an icon with an alpha channel.
  await renderIcon(1024)
    .flatten({ background: ICON_BACKGROUND_COLOR })
    .toFile(`${IOS_CATALOG_DIRECTORY}/AppIcon.appiconset/icon.png`);

  for (const scale of [2, 3]) {
    await renderIcon(SPLASH_LOGO_SIZE_PT * scale).toFile(
      `${IOS_CATALOG_DIRECTORY}/BootSplashLogo.imageset/logo@${scale}x.png`,
    );
  }
}

void generateIcons();
