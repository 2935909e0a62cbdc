export const ALL_DAY_SCHEDULES = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  startTime: "00:00",
  endTime: "24:00"
}));

/** Returns the catalog document of "Venue <number>", with one offer that is always live. */
export function buildCatalogVenue(number, { offerFields, ...fields } = {}) {
  const offer = {
    id: `offer-${number}`,
    title: `Offer ${number}`,
    description: "",
    terms: "You and one guest.",
    discountType: "percent",
    discountValue: 20,
    avgSpendDkk: 400,
    status: "published",
    menuUrl: null,
    endDate: null,
    schedules: ALL_DAY_SCHEDULES,
    ...offerFields
  };
  return {
    id: `venue-${number}`,
    name: `Venue ${number}`,
    kind: "bar",
    address: "Istedgade 61",
    lat: 55.6692,
    lng: 12.5531,
    neighbourhood: "Vesterbro",
    cuisines: ["Cocktails"],
    photoUrl: null,
    menuUrl: null,
    closedDates: [],
    active: true,
    offers: [offer],
    catalogVersion: number,
    ...fields
  };
}

export function buildCatalogVenues(venueCount) {
  return Array.from({ length: venueCount }, (_, index) => buildCatalogVenue(index + 1));
}
