import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createRedeemableOffer } from "@fyraften/dev/fixtures/redemptionFixtures.js";
import { expect, test } from "../support/journeyTest.js";
import { confirmWithPin, openConfirmScreen } from "../support/redemptionSteps.js";

const SHARING_LABEL = "Share my visits with friends";

test("a friend's feed shows a redemption only while sharing is on", async ({
  backend,
  openPhone
}) => {
  const { member, venue } = await createRedeemableOffer(backend, {
    memberFields: { fullName: "Nora Friis" }
  });
  const nora = await openPhone({ account: member });
  const malik = await openPhone({
    account: await createMember(backend, { fullName: "Malik Berg" })
  });

  await malik.openTab("Friends");
  await malik.fill("Name or member number", member.memberNumber);
  await malik.press("Add Nora Friis");
  await malik.press("Continue");
  await expect(malik.getText("Requested")).toBeVisible();
  await malik.press("Clear search");

  await nora.press("Friends, 1 waiting", "tab");
  await nora.press("Accept Malik Berg");
  await nora.press("Continue");
  await expect(malik.getText("1 colleague")).toBeVisible();

  await nora.openTab("Offers");
  await openConfirmScreen(nora, venue);
  await confirmWithPin(nora, venue.pin);
  const visit = malik.getButton(`Nora Friis went to ${venue.name}, Today`);
  await expect(visit).toBeVisible();

  await nora.restart();
  await nora.press("Profile");
  await nora.press(SHARING_LABEL, "switch");
  await expect(visit).toBeHidden();

  await nora.press(SHARING_LABEL, "switch");
  await expect(visit).toBeVisible();
});
