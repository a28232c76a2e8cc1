// Renders the icon, the adaptive icon and the splash image from assets/logo.svg.
import { readFile } from "node:fs/promises";
import { launchChromium } from "./support/chromium.js";
import { resolveFromRoot } from "./support/paths.js";

const SIZE_PX = 1024;

const logo = (await readFile(resolveFromRoot("assets/logo.svg"), "utf8")).replace(
  'width="96" height="96"',
  `width="${SIZE_PX}" height="${SIZE_PX}" style="display:block"`,
);
const mark = logo.replace(/<rect width="96"[^>]+>/, "");
const images = {
  // Each platform applies its own mask, and Android's crops to the central two thirds.
  "icon.png": logo.replace(' rx="24"', ""),
  "adaptive-icon.png": mark.replace("0 0 96 96", "-20 -20 136 136"),
  "splash-icon.png": mark,
};

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const [fileName, svg] of Object.entries(images)) {
  await page.setContent(`<body style="margin:0">${svg}</body>`);
  await page.screenshot({
    path: resolveFromRoot("assets", fileName),
    omitBackground: fileName !== "icon.png",
  });
}
await browser.close();
