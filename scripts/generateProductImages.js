// Renders each SVG in dev/demoData/productImages/ to a photo and a thumbnail beside it.
import { readdir, readFile } from "node:fs/promises";
import { launchChromium } from "./support/chromium.js";
import { resolveFromRoot } from "./support/paths.js";

const IMAGE_DIRECTORY = "dev/demoData/productImages";
const FONT_PATH =
  "node_modules/@expo-google-fonts/plus-jakarta-sans/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf";
const VIEWPORTS = {
  ".jpg": { width: 800, height: 640 },
  ".thumbnail.jpg": { width: 400, height: 320 },
};

const font = await readFile(resolveFromRoot(FONT_PATH), "base64");
const styles = `<style>
  @font-face { font-family: Label; font-weight: 800; src: url(data:font/ttf;base64,${font}); }
  body { margin: 0; }
  svg { display: block; font-family: Label; }
</style>`;
const fileNames = await readdir(resolveFromRoot(IMAGE_DIRECTORY));

const browser = await launchChromium();
const page = await browser.newPage();
for (const fileName of fileNames.filter((name) => name.endsWith(".svg"))) {
  const sourcePath = resolveFromRoot(IMAGE_DIRECTORY, fileName);
  await page.setContent(styles + (await readFile(sourcePath, "utf8")));
  for (const [suffix, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await page.screenshot({ path: sourcePath.replace(/\.svg$/, suffix), quality: 82 });
  }
}
await browser.close();
