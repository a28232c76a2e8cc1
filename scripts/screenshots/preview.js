import { resolveFromRoot } from "../support/paths.js";

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
// Each capture ends in Indonesian at 390 × 844, where the scenario continues.
const LANGUAGES = ["en", "id"];
const ACTION_TIMEOUT_MS = 40_000;
const LISTEN_URL_PATTERN = /Firestore\/Listen\/channel/;

// Approximates a phone's font scale of 1.3. Unlike a phone, it ignores maxFontSizeMultiplier.
const LARGE_TEXT_CSS = [11, 12, 13, 14, 15, 16, 20, 26, 32]
  .map(
    (sizePx) => `[style*="PlusJakartaSans"][style*="font-size: ${sizePx}px"] {
      font-size: ${sizePx * 1.3}px !important; line-height: 1.38 !important; }`,
  )
  .join("");

function waitForFrames() {
  return new Promise((resolve) =>
    requestAnimationFrame(() => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Opens the browser preview, and returns the actions of a scenario. Labels are Indonesian. */
export async function openPreview({ browser, emulators, url, area }) {
  const context = await browser.newContext({ viewport: VIEWPORTS.at(-1), locale: "id-ID" });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on("pageerror", (error) => console.error(`        page error: ${error.stack}`));
  await page.addInitScript(
    (emulatorAddress) => Object.assign(globalThis, { lipatAutomation: { emulatorAddress } }),
    { host: emulators.host, ports: emulators.ports },
  );
  await page.goto(url);
  let scrollTarget = null;

  /** Runs `callback(controls, argument)` in the page. dev/index.js defines the controls. */
  async function runInApp(callback, argument) {
    const controls = await page.waitForFunction(() => globalThis.lipatAutomation.controls);
    return controls.evaluate(callback, argument);
  }

  // The last visible match is in the topmost sheet or screen.
  function findLast(locator) {
    return locator.filter({ visible: true }).last();
  }

  function findControl(label) {
    return findLast(
      page.getByLabel(label, { exact: true }).or(page.getByText(label, { exact: true })),
    );
  }

  // Playwright retries a covered click at other scroll positions, which the next capture would show.
  async function clickControl(locator) {
    await locator.waitFor();
    await page.getByTestId("tapBlocker").first().waitFor({ state: "detached" });
    await locator.click();
  }

  function showScrollTarget() {
    return scrollTarget.evaluate((element) => element.scrollIntoView({ block: "start" }));
  }

  /** Scrolls the control `label` to the top, in every variant of the next capture. */
  async function scrollTo(label) {
    scrollTarget = await findControl(label).elementHandle();
    await scrollTarget.evaluate((element) => (element.style.scrollMarginTop = "16px"));
    await showScrollTarget();
  }

  async function saveScreenshot(directory, name) {
    await page.evaluate(waitForFrames);
    if (scrollTarget) {
      await showScrollTarget();
      await page.evaluate(waitForFrames);
    }
    await page.screenshot({
      path: resolveFromRoot("screenshots", directory, `${area}-${name}.png`),
    });
  }

  /**
   * Saves each size and language, and large text. Waits for skeletons to end unless `isLoading`, and
   * shows no toast but the message `toast`.
   */
  async function capture(name, { isLoading = false, toast = null } = {}) {
    await page.evaluate(waitForFrames);
    if (!isLoading)
      await findLast(page.getByLabel("Memuat", { exact: true })).waitFor({ state: "hidden" });
    // Covers a sheet's entry animation.
    await page.waitForTimeout(250);
    await runInApp((controls, message) => controls.pinToast(message), toast);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const language of LANGUAGES) {
        await runInApp((controls, value) => controls.setLanguage(value), language);
        await saveScreenshot(`${viewport.width}x${viewport.height}-${language}`, name);
      }
      if (viewport === VIEWPORTS[0]) {
        const styleTag = await page.addStyleTag({ content: LARGE_TEXT_CSS });
        await saveScreenshot("large-text", name);
        await styleTag.evaluate((element) => element.remove());
      }
    }
    scrollTarget = null;
  }

  /** Leaves the app for the server's page at `url`, and saves its whole length at 360 px. */
  async function captureWebPage(name, pageUrl) {
    await page.goto(pageUrl);
    for (const [directory, fontSize] of [
      ["360-web", "100%"],
      ["large-text", "130%"],
    ]) {
      await page.setViewportSize(VIEWPORTS[0]);
      const height = await page.evaluate((value) => {
        document.documentElement.style.fontSize = value;
        return document.documentElement.scrollHeight;
      }, fontSize);
      await page.setViewportSize({ ...VIEWPORTS[0], height });
      await saveScreenshot(directory, name);
    }
  }

  async function openRoute(name, params) {
    await page.waitForFunction(() => globalThis.lipatAutomation.controls?.navigationRef.isReady());
    await runInApp((controls, route) => controls.navigationRef.navigate(route.name, route.params), {
      name,
      params,
    });
  }

  async function setOnline(isOnline) {
    if (isOnline) await page.unroute(LISTEN_URL_PATTERN);
    await runInApp((controls, value) => controls.setOnline(value), isOnline);
  }

  /** Stops Firestore's responses: new screens show their skeleton, and an error after 15 s. */
  async function pauseFirestore() {
    // The app reconnects by itself, so new streams must fail too.
    await page.route(LISTEN_URL_PATTERN, (route) => route.abort());
    await runInApp((controls) => controls.pauseFirestore());
  }

  return {
    page,
    capture,
    captureWebPage,
    openRoute,
    runInApp,
    signIn: (login) => runInApp((controls, email) => controls.signIn(email), `${login}@lipat.test`),
    press: (label) => clickControl(findControl(label)),
    pressTab: (label) =>
      clickControl(findLast(page.getByRole("tab", { name: label, exact: true }))),
    fill: (label, text) => findLast(page.getByLabel(label, { exact: true })).fill(text),
    waitForText: (text) => findLast(page.getByText(text)).waitFor(),
    scrollTo,
    setOnline,
    pauseFirestore,
    close: () => context.close(),
  };
}
