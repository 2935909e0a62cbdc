import { DAY_MS, MINUTE_MS } from "@fyraften/domain";
import { addPastRedemptions, addRefusedRedemption } from "../fixtures/reportFixtures.js";
import { planRedemptions } from "./planRedemptions.js";

export async function seedRedemptions({ backend, members, venues }) {
  const now = backend.clock.getNow();
  const visits = planRedemptions({ members, venues, now });
  await addPastRedemptions(backend, visits);

  // Staff mistyped the PIN without signal, a minute before a visit that was recorded.
  const visit = visits.find(
    ({ venue, redeemedAt }) => venue === venues[0] && now - redeemedAt > DAY_MS
  );
  await addRefusedRedemption(backend, { ...visit, redeemedAt: visit.redeemedAt - MINUTE_MS });
}
