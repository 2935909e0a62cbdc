import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createFriendScenario } from "../tests/createFriendScenario.js";
import { setDailyCount } from "../tests/setDailyCount.js";

const NOTE = "Lent the card to a friend.";

test("a report reaches the club with both names and the note", async (t) => {
  const { backend, freja, jonas } = await createFriendScenario(t);

  await backend.call("reportMember", freja, { memberNumber: jonas.memberNumber, note: NOTE });

  const [{ reporterName, reportedName, note, status }] =
    await backend.listDocuments("memberReports");
  assert.deepEqual(
    [reporterName, reportedName, note, status],
    ["Freja Holm", "Jonas Krogh", NOTE, "open"]
  );
});

test("the 11th report of a day is refused", async (t) => {
  const { backend, freja, jonas } = await createFriendScenario(t);
  await setDailyCount(backend, { action: "memberReport", userId: freja.userId, count: 10 });

  await assertRefusal(
    backend.call("reportMember", freja, { memberNumber: jonas.memberNumber, note: NOTE }),
    "member_report_limit_reached"
  );
});

test("a member whose deletion has started cannot be reported", async (t) => {
  const { backend, freja, jonas } = await createFriendScenario(t);
  await backend.call("requestDeletion", jonas);

  await assertRefusal(
    backend.call("reportMember", freja, { memberNumber: jonas.memberNumber, note: NOTE }),
    "member_not_found"
  );
});
