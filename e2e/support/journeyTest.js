import { connectDemoBackend } from "@fyraften/dev/backend/connectDemoBackend.js";
import { test as baseTest, expect } from "@playwright/test";
import { openPhone } from "./openPhone.js";

/** Adds `backend` and `openPhone(options)`. A console error or warning fails the journey. */
export const test = baseTest.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const backend = await connectDemoBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: "worker" }
  ],

  async openPhone({ browser, backend }, provide) {
    const phones = [];
    await provide(async (options) => {
      const phone = await openPhone({ browser, backend, ...options });
      phones.push(phone);
      return phone;
    });
    const consoleProblems = phones.flatMap((phone) => phone.consoleProblems);
    await Promise.all(phones.map((phone) => phone.close()));
    expect(consoleProblems).toEqual([]);
  }
});

export { expect };
