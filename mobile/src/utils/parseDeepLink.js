import { idSchema } from "@fyraften/domain";
import * as v from "valibot";

const LINK_ROUTES = new Map([
  ["offer", { name: "OfferDetail", paramNames: ["venueId", "offerId"] }],
  ["venue", { name: "VenueDetail", paramNames: ["venueId"] }],
  ["event", { name: "EventDetail", paramNames: ["eventId"] }]
]);

/** Returns the route `{ name, params }` of a link such as fyraften://venue/<id>, or null. */
export function parseDeepLink(url) {
  const path = /^fyraften:\/\/([^?#]*)/i.exec(url)?.[1] ?? "";
  const [kind, ...ids] = path.split("/").filter(Boolean);
  const route = LINK_ROUTES.get(kind);
  if (ids.length !== route?.paramNames.length || !ids.every((id) => v.is(idSchema, id)))
    return null;

  return {
    name: route.name,
    params: Object.fromEntries(route.paramNames.map((name, index) => [name, ids[index]]))
  };
}
