import { PORTS, PREVIEW_URL } from "@fyraften/dev/devSettings.js";

const SETTINGS_KEY = "preview/settings";
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const DISCONNECT_DURATION_MS = 150;
const PAGE_LOAD_TIMEOUT_MS = 120_000;
// Not the app's output: Chromium logs each refused or cut request, and Reanimated says that this
// context asks for reduced motion.
const ENVIRONMENT_LOG = /^Failed to load resource|^\[Reanimated\] Reduced motion setting/;

/**
 * Opens the app in a browser context of its own, signed in as `account` if given. `now` sets the
 * phone's clock, `settings` holds preview settings, `prepareContext` runs before the page loads,
 * and other options go to the context.
 */
export async function openPhone({
  browser,
  backend,
  account,
  now,
  settings,
  prepareContext,
  ...contextOptions
}) {
  const context = await browser.newContext({
    viewport: DEFAULT_VIEWPORT,
    timezoneId: "America/New_York",
    reducedMotion: "reduce",
    permissions: ["camera"],
    ...contextOptions
  });
  const clockOffsetMs = now ? new Date(now) - Date.now() : backend.clockOffsetMs;
  await context.addInitScript(
    ([key, value]) => {
      if (!localStorage.getItem(key)) localStorage.setItem(key, value);
    },
    [SETTINGS_KEY, JSON.stringify({ clockOffsetMs, ...settings })]
  );
  // Hot reloading would restart the app in the middle of a journey.
  await context.routeWebSocket(new RegExp(`:${PORTS.preview}/`), () => {});

  await prepareContext?.(context);

  const page = await context.newPage();
  const consoleProblems = collectConsoleProblems(page);
  const waitForApp = () =>
    page.waitForFunction(() => window.previewServices, null, { timeout: PAGE_LOAD_TIMEOUT_MS });

  async function updateSettings(changes) {
    await page.evaluate(
      ([key, changes]) => {
        localStorage.setItem(
          key,
          JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...changes })
        );
        dispatchEvent(new Event("storage"));
      },
      [SETTINGS_KEY, changes]
    );
  }

  async function signIn({ userId }) {
    const customToken = await backend.auth.createCustomToken(userId);
    await page.evaluate(
      async (token) => void (await window.previewServices.auth.signIn(token)),
      customToken
    );
  }

  await page.goto(PREVIEW_URL, { timeout: PAGE_LOAD_TIMEOUT_MS });
  await waitForApp();
  if (account) await signIn(account);

  return {
    page,
    context,
    consoleProblems,
    signIn,
    updateSettings,
    setAirplaneMode: (isAirplaneMode) => updateSettings({ isAirplaneMode }),
    /** The emulator would keep serving the listeners of a page that closed without warning. */
    async close() {
      await updateSettings({ isAirplaneMode: true });
      await page.waitForTimeout(DISCONNECT_DURATION_MS);
      await context.close();
    },
    async restart() {
      await page.reload({ timeout: PAGE_LOAD_TIMEOUT_MS });
      await waitForApp();
    },
    /** Screens below the top one stay in the DOM, so text is matched only where it is visible. */
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    getButton: (name) => page.getByRole("button", { name, exact: true }).first(),
    press: (name, role = "button") => page.getByRole(role, { name, exact: true }).first().click(),
    openTab: (title) => page.getByRole("tab", { name: title }).click(),
    fill: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text)
  };
}

function collectConsoleProblems(page) {
  const problems = [];
  page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
  page.on("console", (message) => {
    const isProblem = ["error", "warning"].includes(message.type());
    if (isProblem && !ENVIRONMENT_LOG.test(message.text())) problems.push(message.text());
  });
  return problems;
}
