import { QueryFallback } from "../../../components/base/QueryFallback";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useVenueOffers } from "../../../state/dashboard/useVenueOffers";
import { useActiveVenue } from "../../../state/useActiveVenue";
import { FormSkeleton } from "../../shared/FormSkeleton";
import { OfferForm } from "./OfferForm";
import { getCopyValues, getFormValues } from "./offerFormValues";

/** Edits the offer `offerId`, starts a copy of `sourceOfferId`, or else starts a new offer. */
export function OfferEditorScreen({ navigation, route }) {
  const { offerId, sourceOfferId } = route.params ?? {};
  const venueQuery = useActiveVenue();
  const offersQuery = useVenueOffers();
  const pendingQuery = [venueQuery, offersQuery].find((query) => !query.data);

  if (pendingQuery) {
    return (
      <ScreenLayout title={offerId ? "Edit offer" : "New offer"} onBack={navigation.goBack}>
        <QueryFallback query={pendingQuery} skeleton={<FormSkeleton />} />
      </ScreenLayout>
    );
  }

  const offer = offersQuery.data.find(({ id }) => id === offerId);
  const sourceOffer = offersQuery.data.find(({ id }) => id === sourceOfferId);
  return (
    <OfferForm
      venue={venueQuery.data}
      offer={offer}
      initialValues={sourceOffer ? getCopyValues(sourceOffer) : getFormValues(offer)}
      onBack={navigation.goBack}
    />
  );
}
