import { formatOfferStart } from "@fyraften/domain";
import { useNavigation } from "@react-navigation/native";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { useIsOfferUsedToday } from "../../../state/redemptions/useIsOfferUsedToday";

/** "Use this offer", with the reason above it whenever it is disabled. */
export function UseOfferFooter({ offer, venue, status, now }) {
  const navigation = useNavigation();
  const isUsedToday = useIsOfferUsedToday(offer.id, now);
  const disabledReason = getDisabledReason({ status, isUsedToday, now });

  return (
    <>
      {disabledReason && (
        <AppText variant="label" align="center">
          {disabledReason}
        </AppText>
      )}
      <ActionButton
        label="Use this offer"
        isDisabled={disabledReason !== null}
        onPress={() =>
          navigation.navigate("ConfirmOffer", { venueId: venue.id, offerId: offer.id })
        }
      />
    </>
  );
}

function getDisabledReason({ status, isUsedToday, now }) {
  if (isUsedToday) return "Already used today";
  return status.isLive ? null : `Not on right now · ${formatOfferStart(status, now)}`;
}
