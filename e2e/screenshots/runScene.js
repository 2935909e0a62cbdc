import { join } from "node:path";
import { findLoginAccount } from "@fyraften/dev/fixtures/loginFixtures.js";
import { findControlProblems } from "../support/findControlProblems.js";
import { openPhone } from "../support/openPhone.js";
import { setTextScale } from "./setTextScale.js";

const SETTLE_DURATION_MS = 350;
const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const VARIANTS = [
  { name: "large-text-390", colorScheme: "light", viewport: LARGE_VIEWPORT, textScale: 2 },
  { name: "dark-320", colorScheme: "dark", viewport: SMALL_VIEWPORT },
  { name: "light-320", colorScheme: "light", viewport: SMALL_VIEWPORT },
  { name: "dark-390", colorScheme: "dark", viewport: LARGE_VIEWPORT },
  { name: "light-390", colorScheme: "light", viewport: LARGE_VIEWPORT }
];

/**
 * Runs `scene({ backend, openPhone })`. Its `openPhone` also takes `login`, a key of TEST_LOGINS,
 * and each phone has `capture(name)`, which saves the current screen in every variant.
 */
export async function runScene({ scene, browser, backend, outputDirectory, isQuick }) {
  const phones = [];
  const captures = [];
  const problems = [];

  async function captureScreen(phone, name, variants) {
    const { page } = phone;
    for (const { name: variantName, colorScheme, viewport, textScale } of variants) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      if (textScale) await setTextScale(phone, textScale);
      await waitUntilSettled(page);
      const path = join(outputDirectory, `${name}.${variantName}.png`);
      await page.screenshot({ path });
      if (textScale) await setTextScale(phone, 1);
      captures.push({ name, variantName, path });
    }
    problems.push(...(await findControlProblems(page)));
  }

  async function openScenePhone({ login, settings, ...options } = {}) {
    const account = login && (await findLoginAccount(backend, login));
    const phone = await openPhone({
      browser,
      backend,
      account,
      settings: { hasPhoneInsets: true, ...settings },
      ...options
    });
    phones.push(phone);
    return {
      ...phone,
      capture: (name) => captureScreen(phone, name, isQuick ? VARIANTS.slice(-1) : VARIANTS)
    };
  }

  try {
    await scene({ backend, openPhone: openScenePhone });
  } catch (error) {
    problems.push(error.stack);
    if (phones.length > 0) await captureScreen(phones.at(-1), "scene-failure", VARIANTS.slice(-1));
  }
  problems.push(...phones.flatMap((phone) => phone.consoleProblems));
  await Promise.all(phones.map((phone) => phone.close()));
  return { captures, problems: [...new Set(problems)] };
}

// A new colour scheme or size reaches the app with the next frame, which a busy machine delays.
async function waitUntilSettled(page) {
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  await page.waitForTimeout(SETTLE_DURATION_MS);
}
