import { HistoryScreen } from "../../screens/member/history/HistoryScreen";
import { ConfirmOfferScreen } from "../../screens/member/redeem/ConfirmOfferScreen";

export const REDEMPTION_STACK = {
  ConfirmOffer: {
    component: ConfirmOfferScreen,
    // A hand that takes the phone across a table must not swipe the card away.
    options: { animation: "slide_from_bottom", gestureEnabled: false }
  },
  History: { component: HistoryScreen }
};
