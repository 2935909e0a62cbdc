/**
 * Leaves every `database.read` without an answer; listeners are not affected. `failReads` rejects
 * the held reads and later ones, and `answerReads(rows)` gives later ones `rows`.
 */
export async function holdOneTimeReads({ page }) {
  await page.evaluate(() => {
    window.heldRead = Promise.withResolvers();
    window.previewServices.database.read = () => window.heldRead.promise;
  });

  return {
    failReads: () => page.evaluate(() => window.heldRead.reject({ reason: "unavailable" })),
    answerReads: (rows) =>
      page.evaluate((rows) => void (window.heldRead.promise = Promise.resolve(rows)), rows)
  };
}
