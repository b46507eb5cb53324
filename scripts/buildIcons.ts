import { mkdir, readFile, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

import sharp from "sharp";

const SOURCE_PATH = "assets/icon.svg";
const APP_RESOURCES = "android/app/src/main/res";
const ENGINE_RESOURCES = "modules/click-engine/android/src/main/res";
const IOS_ICON_SET = "ios/Tactwell/Images.xcassets/AppIcon.appiconset";

const BACKGROUND_ELEMENT = /<rect id="background"[^>]* fill="(#\w{6})"\s*\/>/;
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

/** The source's view box is the visible 72 dp of Android's 108 dp adaptive icon. */
const SOURCE_SIZE = 72;
const ADAPTIVE_ICON_SIZE = 108;
/** A centred square that holds the mark with little margin. */
const MARK_SIZE = 56;
const NOTIFICATION_ICON_DP = 24;
const IOS_ICON_PIXELS = 1024;

/** Renders a centred square of `viewBoxSize` source units, without the background. */
function renderMark(source: string, viewBoxSize: number, pixelSize: number) {
  const origin = (SOURCE_SIZE - viewBoxSize) / 2;
  const viewBox = [origin, origin, viewBoxSize, viewBoxSize].join(" ");
  const svg = source
    .replace(BACKGROUND_ELEMENT, "")
    .replace(
      /viewBox="[^"]*"/,
      `viewBox="${viewBox}" width="${pixelSize}" height="${pixelSize}"`,
    );
  return sharp(Buffer.from(svg)).png();
}

async function writeOutput(path: string, content: string | Buffer) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

async function writeAndroidIcons(source: string, background: string) {
  await writeOutput(
    `${APP_RESOURCES}/values/ic_launcher_background.xml`,
    `<resources>\n    <color name="ic_launcher_background">${background}</color>\n</resources>\n`,
  );
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const foreground = renderMark(
      source,
      ADAPTIVE_ICON_SIZE,
      ADAPTIVE_ICON_SIZE * scale,
    );
    await writeOutput(
      `${APP_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      await foreground.toBuffer(),
    );
    const notificationIcon = renderMark(
      source,
      MARK_SIZE,
      NOTIFICATION_ICON_DP * scale,
    );
    await writeOutput(
      `${ENGINE_RESOURCES}/drawable-${density}/ic_playback_notification.png`,
      await notificationIcon.toBuffer(),
    );
  }
}

async function writeIosIcon(source: string, background: string) {
  // The App Store rejects an icon with an alpha channel, which flatten removes.
  const icon = renderMark(source, SOURCE_SIZE, IOS_ICON_PIXELS).flatten({
    background,
  });
  await writeOutput(`${IOS_ICON_SET}/AppIcon.png`, await icon.toBuffer());
}

async function buildIcons() {
  const source = await readFile(SOURCE_PATH, "utf8");
  const background = BACKGROUND_ELEMENT.exec(source)?.[1];
  if (background === undefined) {
    throw new Error(`${SOURCE_PATH} has no <rect id="background"> with a fill`);
  }
  await writeAndroidIcons(source, background);
  await writeIosIcon(source, background);
}

void buildIcons();
