import {
  createInvalidInputError,
  DomainError,
  MAX_PUBLISHED_OFFER_COUNT,
  MISSING_WINDOW_MESSAGE
} from "@fyraften/domain";
import { createAuditRepository } from "../database/repositories/auditRepository.js";
import { createOfferRepository } from "../database/repositories/offerRepository.js";
import { enqueueMailToAll } from "../notifications/enqueueMailToAll.js";
import { prepareCatalogUpdate } from "../venues/catalogService.js";
import { listStaffUsers } from "../venues/listStaffUsers.js";
import { buildTakedownMessage } from "./offerMessages.js";

/** A new offer takes `clientId` as its id, so a repeated call creates one offer. */
export async function saveOffer({ database, input: { offerId, clientId, ...fields }, now }) {
  const id = offerId ?? clientId ?? database.createId();

  await database.runTransaction(async (transaction) => {
    const catalog = await prepareCatalogUpdate(transaction, fields.venueId);
    const previous = offerId
      ? await getExistingOffer(transaction, fields.venueId, offerId)
      : await createOfferRepository(transaction).getOffer(fields.venueId, id);
    await writeOffer(transaction, catalog, {
      ...fields,
      id,
      status: fields.status ?? previous?.status ?? "draft",
      takedownNote: null,
      createdAt: previous?.createdAt ?? now,
      updatedAt: now
    });
  });
  return { offerId: id };
}

export function setOfferStatus({ database, input: { venueId, offerId, status }, now }) {
  return database.runTransaction(async (transaction) => {
    const catalog = await prepareCatalogUpdate(transaction, venueId);
    const offer = await getExistingOffer(transaction, venueId, offerId);
    if (offer.status === status) return;
    await writeOffer(transaction, catalog, { ...offer, status, updatedAt: now });
  });
}

/** Pauses the offer with a `takedownNote`, which blocks publishing until staff save it again. */
export function takeDownOffer({ database, caller, input: { venueId, offerId, note }, now }) {
  return database.runTransaction(async (transaction) => {
    const catalog = await prepareCatalogUpdate(transaction, venueId);
    const offer = await getExistingOffer(transaction, venueId, offerId);
    const recipients = await listStaffUsers(transaction, venueId);
    if (offer.takedownNote) throw new DomainError("already_decided", `${offerId} is taken down`);

    const changes = { status: "paused", takedownNote: note, updatedAt: now };
    await writeOffer(transaction, catalog, { ...offer, ...changes });
    await createAuditRepository(transaction).addEntry({
      action: "offer_takedown",
      caller,
      targetName: `${offer.title} at ${catalog.venue.name}`,
      venueId,
      note,
      now
    });
    const message = buildTakedownMessage(catalog.venue, offer, note);
    await enqueueMailToAll(transaction, { recipients, message, now });
  });
}

async function getExistingOffer(store, venueId, offerId) {
  const offer = await createOfferRepository(store).getOffer(venueId, offerId);
  if (!offer) throw new DomainError("not_found", `venue ${venueId} has no offer ${offerId}`);
  return offer;
}

/** Writes `offer`, and the catalog document too when the offer is or was published. */
async function writeOffer(transaction, { venue, publishedOffers, writeCatalog }, offer) {
  const otherOffers = publishedOffers.filter(({ id }) => id !== offer.id);
  const isPublished = offer.status === "published";
  if (isPublished) requirePublishable(offer, venue, otherOffers.length);

  await createOfferRepository(transaction).setOffer(offer);
  if (isPublished) await writeCatalog({ publishedOffers: [...otherOffers, offer] });
  else if (otherOffers.length < publishedOffers.length) {
    await writeCatalog({ publishedOffers: otherOffers });
  }
}

function requirePublishable(offer, venue, otherOfferCount) {
  if (offer.takedownNote) {
    throw new DomainError("offer_taken_down", `offer ${offer.id} has a takedownNote`);
  }
  if (offer.schedules.length === 0) {
    throw createInvalidInputError("schedules", MISSING_WINDOW_MESSAGE);
  }
  if (!venue.hasPin) throw new DomainError("offer_pin_required", `venue ${venue.id} has no PIN`);
  if (otherOfferCount >= MAX_PUBLISHED_OFFER_COUNT) {
    throw new DomainError(
      "offer_limit_reached",
      `venue ${venue.id} has ${otherOfferCount} published offers`
    );
  }
}
