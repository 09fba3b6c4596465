import sharp from 'sharp';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Dialtide/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ICON_GROUND = '#1e293b';

/** The logo on a clear square, filling `share` of its side. */
async function drawLogo(side: number, share = 1) {
  const margin = Math.round((side * (1 - share)) / 2);
  const picture = await sharp('logo.svg', {density: 800})
    .resize(side - 2 * margin)
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: 'transparent',
    })
    .toBuffer();
  return sharp(picture);
}

async function generateIcons() {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const folder = `${ANDROID}/mipmap-${density}`;
    await (await drawLogo(48 * scale)).toFile(`${folder}/ic_launcher.png`);
    // Launchers may mask away all but the middle 66 of 108 units.
    await (
      await drawLogo(108 * scale, 0.58)
    ).toFile(`${folder}/ic_launcher_foreground.png`);
  }
  // The App Store refuses an icon with transparency.
  await (await drawLogo(1024, 0.82))
    .flatten({background: ICON_GROUND})
    .toFile(`${IOS}/AppIcon.appiconset/icon.png`);
  for (const scale of [2, 3]) {
    await (
      await drawLogo(96 * scale)
    ).toFile(`${IOS}/LaunchLogo.imageset/logo@${scale}x.png`);
  }
}

generateIcons();
