import { OfferEditorScreen } from "../../screens/venue/offers/OfferEditorScreen";

export const VENUE_OFFER_STACK = { OfferEditor: { component: OfferEditorScreen } };
