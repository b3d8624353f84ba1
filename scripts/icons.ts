// Remakes the phones' icons and launch marks from app/assets/icon.svg.
import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const app = path.resolve(import.meta.dirname, '../app');
const source = await readFile(path.join(app, 'assets/icon.svg'), 'utf8');

const mark = source.replace(/<rect id="sky".*\/>/, '');
const square = source.replace('0 0 108 108', '18 18 72 72');
const round = mark
  .replace('0 0 108 108', '16 16 76 76')
  .replace('<g ', '<circle cx="54" cy="54" r="36" fill="#3FB9F2"/><g ');

async function draw(svg: string, pixels: number, file: string): Promise<void> {
  const target = path.join(app, file);
  await mkdir(path.dirname(target), {recursive: true});
  const image = sharp(Buffer.from(svg), {density: 1200}).resize(pixels);
  // The App Store refuses an icon with an alpha channel.
  await (svg === square ? image.removeAlpha() : image).toFile(target);
}

const densities = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
for (const [density, scale] of Object.entries(densities)) {
  const folder = `android/app/src/main/res/mipmap-${density}`;
  await draw(round, 48 * scale, `${folder}/ic_launcher.png`);
  await draw(mark, 108 * scale, `${folder}/ic_launcher_foreground.png`);
}

// Xcode makes the smaller icons from this one.
const catalogue = 'ios/DiveCommunity/Images.xcassets';
await draw(square, 1024, `${catalogue}/AppIcon.appiconset/icon.png`);
for (const scale of [2, 3]) {
  await draw(
    mark,
    216 * scale,
    `${catalogue}/LaunchMark.imageset/mark@${scale}x.png`,
  );
}
