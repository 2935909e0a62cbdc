import { MenuScreen } from "../../screens/member/offers/MenuScreen";
import { OfferDetailScreen } from "../../screens/member/offers/OfferDetailScreen";
import { VenueDetailScreen } from "../../screens/member/offers/VenueDetailScreen";

export const OFFER_STACK = {
  OfferDetail: { component: OfferDetailScreen },
  VenueDetail: { component: VenueDetailScreen },
  Menu: { component: MenuScreen }
};
