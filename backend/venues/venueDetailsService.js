import { getVenueDetails } from "@fyraften/domain";
import { createEventRepository } from "../database/repositories/eventRepository.js";
import { deleteImages, discardImages, prepareImageAttachment } from "../images/imageReferences.js";
import { prepareVenueUpdate } from "./catalogService.js";
import { auditUnlessOwnVenue } from "./venueAudit.js";

export function updateVenue({ database, caller, input, now }) {
  const { venueId, name } = input;
  return database.runTransaction(async (transaction) => {
    const events = createEventRepository(transaction);
    const { venue, writeVenue } = await prepareVenueUpdate(transaction, { venueId, now });
    const outdatedEvents = name === venue.name ? [] : await events.listUpcomingEvents(venueId, now);

    await writeVenue(getVenueDetails(input));
    for (const event of outdatedEvents) await events.updateVenueName(event.id, name);
    await auditUnlessOwnVenue(transaction, { action: "venue_updated", caller, venue, now });
  });
}

/** Replaces the photo, or removes it for a null `photoUrl`, and deletes the previous image. */
export async function setVenuePhoto({ database, fileStore, caller, input, now }) {
  const { venueId, photoUrl } = input;
  const replacedPhotoUrl = await database.runTransaction(async (transaction) => {
    const { venue, writeVenue } = await prepareVenueUpdate(transaction, { venueId, now });
    if (photoUrl === venue.photoUrl) return null;

    if (photoUrl !== null) {
      const attachImage = await prepareImageAttachment(transaction, {
        imageUrl: photoUrl,
        caller,
        purpose: "venue_photo",
        field: "photoUrl",
        venueId
      });
      await attachImage();
    }
    await writeVenue({ photoUrl });
    await discardImages(transaction, [venue.photoUrl]);
    await auditUnlessOwnVenue(transaction, { action: "venue_updated", caller, venue, now });
    return venue.photoUrl;
  });
  await deleteImages({ database, fileStore, imageUrls: [replacedPhotoUrl] });
}
