import { findControlProblems } from "../support/findControlProblems.js";
import { findLoginAccount } from "@fyraften/dev/fixtures/loginFixtures.js";
import { expect, test } from "../support/journeyTest.js";

for (const login of ["member", "venueStaff", "reviewer"]) {
  test(`every control in the ${login} tabs has a name and is at least 44 points`, async ({
    backend,
    openPhone
  }) => {
    const { page } = await openPhone({ account: await findLoginAccount(backend, login) });
    await page.getByRole("tab").first().waitFor();

    for (const tab of await page.getByRole("tablist").last().getByRole("tab").all()) {
      await tab.click();
      await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);

      expect(await findControlProblems(page)).toEqual([]);
    }
  });
}
