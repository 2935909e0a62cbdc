import { join } from "node:path";
import { createAccountEmailRepository } from "@fyraften/backend/database/repositories/accountEmailRepository.js";
import { TEST_LOGINS } from "@fyraften/dev/testLogins.js";
import { openPhone } from "../support/openPhone.js";

const SETTLE_DURATION_MS = 500;
const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const VARIANTS = [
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

  async function captureScreen(page, name, variants) {
    for (const { name: variantName, colorScheme, viewport } of variants) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      const path = join(outputDirectory, `${name}.${variantName}.png`);
      await page.screenshot({ path });
      captures.push({ name, variantName, path });
    }
  }

  async function openScenePhone({ login, settings, ...options } = {}) {
    const account = login && {
      userId: await createAccountEmailRepository(backend.database).findUserId(
        TEST_LOGINS[login].email
      )
    };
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
      capture: (name) => captureScreen(phone.page, name, isQuick ? VARIANTS.slice(-1) : VARIANTS)
    };
  }

  try {
    await scene({ backend, openPhone: openScenePhone });
  } catch (error) {
    problems.push(error.stack);
    if (phones.length > 0)
      await captureScreen(phones.at(-1).page, "scene-failure", VARIANTS.slice(-1));
  }
  problems.push(...new Set(phones.flatMap((phone) => phone.consoleProblems)));
  await Promise.all(phones.map((phone) => phone.context.close()));
  return { captures, problems };
}
