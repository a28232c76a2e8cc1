import { execa } from "execa";
import { chromium } from "playwright-core";

/** Launches the Chromium that CHROMIUM_PATH names, or the one on PATH. */
export async function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? (await execa("which", ["chromium"])).stdout;
  return chromium.launch({
    executablePath,
    args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none"],
  });
}
