import { buildVisitFeed } from "../../src/utils/buildVisitFeed";
import { formatVisitorSentence } from "../../src/utils/formatVisitorSentence";

const VENUES = [{ id: "bar" }, { id: "cafe" }];

test("the feed interleaves friends' visits, newest date first", () => {
  const friends = [
    {
      userId: "jonas",
      visits: [
        { venueId: "bar", date: "2027-01-14" },
        { venueId: "cafe", date: "2026-12-31" }
      ]
    },
    {
      userId: "amina",
      visits: [
        { venueId: "cafe", date: "2027-01-15" },
        { venueId: "bar", date: "2027-01-02" }
      ]
    }
  ];

  expect(buildVisitFeed(friends, VENUES).map(({ date }) => date)).toEqual([
    "2027-01-15",
    "2027-01-14",
    "2027-01-02",
    "2026-12-31"
  ]);
});

test("the feed leaves out a venue that is no longer in the catalog", () => {
  const friends = [{ userId: "jonas", visits: [{ venueId: "closed", date: "2027-01-14" }] }];

  expect(buildVisitFeed(friends, VENUES)).toEqual([]);
});

test.each([
  [1, "Jonas has been here"],
  [2, "Jonas and Amina have been here"],
  [3, "Jonas, Amina and 李明 have been here"],
  [4, "Jonas, Amina and 2 other friends have been here"]
])("%i visitors read %s", (visitorCount, expected) => {
  const fullNames = ["Jonas Krogh", "Amina Said", "李明", "Ida Bang"].slice(0, visitorCount);

  expect(formatVisitorSentence(fullNames)).toBe(expected);
});
