import { API_URL } from "./addresses";

const DEFAULT_STORAGE = {
  "nearbolt.settings": { onboarded: true },
  "nearbolt-dev.location": { permission: "granted" },
  "nearbolt-dev.push": { permission: "granted", isDeliveryOn: false },
};
const ANIMATION_DURATION_MS = 1200;

function writeStores(statesByKey) {
  if (localStorage.length > 0) return;
  for (const [key, state] of Object.entries(statesByKey)) {
    localStorage.setItem(key, JSON.stringify({ state }));
  }
}

/** The browser has no system text size. This ignores `maxFontSizeMultiplier`. */
function scaleText(scale) {
  const texts = [...document.querySelectorAll("[dir=auto], [dir=auto] span")]
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    })
    .filter(({ fontFamily }) => fontFamily.includes("OpenSans"));

  for (const { element, fontSize, lineHeight } of texts) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

export default class AppPage {
  constructor(page, testInfo) {
    this.page = page;
    this.testInfo = testInfo;
    this.card = page.getByTestId("closest-strike-card");
  }

  /**
   * Opens the app, by default after onboarding with both permissions granted.
   * `storage` maps the name of a persisted store to fields of its state.
   */
  async open(storage = {}) {
    const { hasInsets = false } = this.testInfo.project.metadata;
    const statesByKey = {
      ...DEFAULT_STORAGE,
      "nearbolt-dev.frame": { hasInsets },
    };
    for (const [key, state] of Object.entries(storage)) {
      statesByKey[key] = { ...statesByKey[key], ...state };
    }
    await this.page.addInitScript(writeStores, statesByKey);
    await this.page.goto("/");
  }

  pressButton(name) {
    return this.page.getByRole("button", { name, exact: true }).click();
  }

  openTab(name) {
    return this.page.getByRole("tab", { name }).click();
  }

  /** Handles the API requests whose path matches `pathPattern`, a regex source. */
  interceptApi(pathPattern, handler) {
    return this.page.route(
      new RegExp(`^${API_URL}${pathPattern}(\\?|$)`),
      handler,
    );
  }

  /** Passes each real response body through `transform`. */
  patchApi(pathPattern, transform) {
    return this.interceptApi(pathPattern, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: transform(await response.json()) });
    });
  }

  failApi(pathPattern = "/.*") {
    return this.interceptApi(pathPattern, (route) => route.abort());
  }

  stallApi(pathPattern = "/.*") {
    return this.interceptApi(pathPattern, () => {});
  }

  /** Waits for `expectedText`, then saves a screenshot named after the test. */
  async captureScreen(expectedText) {
    const { project, title } = this.testInfo;
    const directory = project.name.replace("screenshots-", "screenshots/");
    await this.page
      .getByText(expectedText)
      .filter({ visible: true })
      .first()
      .waitFor();
    const { textScale } = project.metadata;
    if (textScale) await this.page.evaluate(scaleText, textScale);
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({ path: `${directory}/${title}.png` });
  }
}
