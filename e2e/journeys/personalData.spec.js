import { readFile } from "node:fs/promises";
import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { expect, test } from "../support/journeyTest.js";
import { pressRow } from "../support/pressRow.js";

test("a member downloads her data, deletes it, and the job erases her card", async ({
  backend,
  openPhone
}) => {
  const member = await createMember(backend);
  const phone = await openPhone({ account: member });
  await phone.press("Profile");

  const downloadEvent = phone.page.waitForEvent("download");
  await pressRow(phone, "Download my data");
  const { card } = JSON.parse(await readFile(await (await downloadEvent).path(), "utf8"));
  expect(card.memberNumber).toBe(member.memberNumber);

  await phone.press("Delete my data");
  await phone.getText("What stays").waitFor();
  await phone.press("Delete my data");
  await phone.press("Delete everything");

  await expect(phone.getButton("Send me a code")).toBeVisible();
  await expect.poll(() => backend.database.get(`members/${member.userId}`)).toBeNull();
});
