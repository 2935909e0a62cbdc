import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";
import KeyRound from "lucide-react-native/icons/key-round";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { Icon } from "../../../components/base/Icon";
import { ListRow } from "../../../components/base/ListRow";
import { useActiveVenue, useActiveVenueId } from "../../../state/useActiveVenue";
import { useHasFirstOffer } from "../../../state/venues/useVenue";
import { DeactivationNotice } from "../settings/DeactivationNotice";

/** The steps of a new venue, shown until it has a PIN and has published an offer. */
export function SetupChecklist() {
  const navigation = useNavigation();
  const venueId = useActiveVenueId();
  const { data: venue } = useActiveVenue();
  const { data: hasFirstOffer } = useHasFirstOffer(venueId);
  if (!venue || hasFirstOffer === undefined) return null;
  if (!venue.active) return <DeactivationNotice venue={venue} />;
  if (venue.hasPin && hasFirstOffer) return null;

  const steps = [
    {
      icon: Camera,
      title: "Add a photo",
      subtitle: "Members see it first",
      isDone: venue.photoUrl !== null,
      onPress: () => navigation.navigate("VenuePhoto", { venueId })
    },
    {
      icon: KeyRound,
      title: "Choose a PIN",
      subtitle: "It confirms a discount",
      isDone: venue.hasPin,
      onPress: () => navigation.navigate("VenuePin")
    },
    {
      icon: TicketPercent,
      title: "Publish your first offer",
      subtitle: "Your days, your hours",
      isDone: hasFirstOffer,
      onPress: () => navigation.navigate("OfferEditor", {})
    }
  ];
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <ContentCard gap={10} paddingBottom={6}>
      <XStack flexWrap="wrap" alignItems="baseline" justifyContent="space-between" columnGap={12}>
        <AppText role="heading" variant="heading">
          Get set up
        </AppText>
        <AppText
          variant="captionStrong"
          color="foregroundMuted"
        >{`${doneCount} of ${steps.length} done`}</AppText>
      </XStack>
      <XStack aria-hidden gap={4}>
        {steps.map(({ title }, index) => (
          <YStack
            key={title}
            flex={1}
            height={6}
            borderRadius="round"
            backgroundColor={index < doneCount ? "live" : "borderSubtle"}
          />
        ))}
      </XStack>
      <YStack>
        {steps.map((step) => (
          <ChecklistStep key={step.title} {...step} />
        ))}
      </YStack>
    </ContentCard>
  );
}

function ChecklistStep({ isDone, ...rowProps }) {
  if (!isDone) return <ListRow {...rowProps} />;
  return (
    <ListRow
      title={rowProps.title}
      subtitle="Done"
      leading={
        <YStack padding={10} borderRadius="round" backgroundColor="live">
          <Icon icon={Check} color="onBright" />
        </YStack>
      }
    />
  );
}
