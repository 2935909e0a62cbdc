import { NewVenueScreen } from "../../screens/reviewer/venues/NewVenueScreen";
import { PartnerRequestReviewScreen } from "../../screens/reviewer/venues/PartnerRequestReviewScreen";
import { PartnerRequestsScreen } from "../../screens/reviewer/venues/PartnerRequestsScreen";
import { VenueReviewScreen } from "../../screens/reviewer/venues/VenueReviewScreen";
import { EditVenueScreen } from "../../screens/shared/venues/EditVenueScreen";
import { VenuePhotoScreen } from "../../screens/shared/venues/VenuePhotoScreen";
import { VenueStaffScreen } from "../../screens/shared/venues/VenueStaffScreen";
import { PartnerRequestFormScreen } from "../../screens/venue/joining/PartnerRequestFormScreen";
import { ClosedDatesScreen } from "../../screens/venue/settings/ClosedDatesScreen";
import { VenuePinScreen } from "../../screens/venue/settings/VenuePinScreen";

const VENUE_MANAGEMENT_STACK = {
  EditVenue: { component: EditVenueScreen },
  VenuePhoto: { component: VenuePhotoScreen },
  VenueStaff: { component: VenueStaffScreen }
};

export const PARTNER_REQUEST_STACK = {
  PartnerRequestForm: { component: PartnerRequestFormScreen }
};

export const VENUE_SETTINGS_STACK = {
  ...VENUE_MANAGEMENT_STACK,
  ClosedDates: { component: ClosedDatesScreen },
  VenuePin: { component: VenuePinScreen }
};

export const VENUE_REVIEW_STACK = {
  ...VENUE_MANAGEMENT_STACK,
  NewVenue: { component: NewVenueScreen },
  PartnerRequests: { component: PartnerRequestsScreen },
  PartnerRequestReview: { component: PartnerRequestReviewScreen },
  VenueReview: { component: VenueReviewScreen }
};
