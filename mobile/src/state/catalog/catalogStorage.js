const MANIFEST_KEY = "catalog/manifest";
const SYNCED_AT_KEY = "catalog/syncedAt";
// Android limits one entry to about 2 MB, so each venue has a key of its own.
const VENUE_KEY_PREFIX = "catalog/venue/";

/**
 * Returns `{ venues, syncedVersion, syncedAtMs }`. The manifest names the version of every venue
 * that a sync delivered. If one of them is missing, corrupt or older than that, `syncedVersion` is
 * lowered to just below it, so that the next sync fetches it again.
 */
export async function loadCatalog(userStorage) {
  const [records, manifest, syncedAtMs] = await Promise.all([
    userStorage.listRecords(VENUE_KEY_PREFIX),
    userStorage.getRecord(MANIFEST_KEY),
    userStorage.getRecord(SYNCED_AT_KEY)
  ]);
  const venues = records.filter(isVenueRecord);
  return {
    venues,
    syncedVersion: isManifest(manifest) ? getCompleteVersion(manifest, venues) : 0,
    syncedAtMs: Number.isFinite(syncedAtMs) ? syncedAtMs : 0
  };
}

export function saveVenues(userStorage, venues) {
  return userStorage.setRecords(venues.map((venue) => [VENUE_KEY_PREFIX + venue.id, venue]));
}

export function saveManifest(userStorage, { venues, syncedVersion }) {
  const venueVersions = venues.map(({ id, catalogVersion }) => [id, catalogVersion]);
  return userStorage.setRecord(MANIFEST_KEY, { syncedVersion, venueVersions });
}

export function saveSyncedAt(userStorage, syncedAtMs) {
  return userStorage.setRecord(SYNCED_AT_KEY, syncedAtMs);
}

function getCompleteVersion({ syncedVersion, venueVersions }, venues) {
  const storedVersions = new Map(venues.map(({ id, catalogVersion }) => [id, catalogVersion]));
  return venueVersions
    .filter(([id, version]) => (storedVersions.get(id) ?? 0) < version)
    .reduce((lowestVersion, [, version]) => Math.min(lowestVersion, version - 1), syncedVersion);
}

function isManifest(record) {
  return (
    Number.isInteger(record?.syncedVersion) &&
    Array.isArray(record.venueVersions) &&
    record.venueVersions.every(Array.isArray)
  );
}

function isVenueRecord(record) {
  return (
    Number.isInteger(record?.catalogVersion) &&
    typeof record.name === "string" &&
    Array.isArray(record.cuisines) &&
    Array.isArray(record.offers) &&
    record.offers.every((offer) => Array.isArray(offer?.schedules))
  );
}
