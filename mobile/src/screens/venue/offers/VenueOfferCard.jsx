import { formatCalendarDate, formatDiscount, hasOfferEnded } from "@fyraften/domain";
import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import { toast } from "@tamagui/toast";
import Copy from "lucide-react-native/icons/copy";
import Pause from "lucide-react-native/icons/pause";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { IconButton } from "../../../components/base/IconButton";
import { DiscountTag } from "../../../components/offers/DiscountTag";
import { useCallable } from "../../../state/queries/useCallable";
import { formatScheduleSummary } from "./formatScheduleSummary";
import { TakedownBanner } from "./OfferBanners";
import { OfferStatusTag } from "./OfferStatusTag";

const STATUS_ACTIONS = {
  published: { label: "Pause", icon: Pause, nextStatus: "paused" },
  paused: { label: "Resume", icon: Play, nextStatus: "published" },
  draft: { label: "Publish", icon: Play, nextStatus: "published" }
};
// Two aligned columns, where a text that is too long for one takes the whole line.
const SUMMARY_COLUMN_WIDTH = "47%";
const STATUS_TOASTS = { published: "Offer published", paused: "Offer paused" };

export function VenueOfferCard({ offer, venue, now }) {
  const navigation = useNavigation();
  const statusChange = useCallable("setOfferStatus", {
    onSuccess: (_result, { status }) => toast(STATUS_TOASTS[status])
  });
  const { label, icon, nextStatus } = STATUS_ACTIONS[offer.status];
  const needsEditing =
    nextStatus === "published" && (Boolean(offer.takedownNote) || hasOfferEnded(offer, venue, now));
  const changeStatus = () =>
    statusChange.mutate({ venueId: venue.id, offerId: offer.id, status: nextStatus });

  function openEditor(params) {
    statusChange.reset();
    navigation.navigate("OfferEditor", params);
  }

  return (
    <ContentCard marginBottom={12} padding={14}>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap={8}>
        <OfferStatusTag offer={offer} venue={venue} now={now} />
        <DiscountTag label={formatDiscount(offer)} />
      </XStack>
      <YStack gap={2}>
        <AppText variant="heading">{offer.title}</AppText>
        <ScheduleSummary offer={offer} />
      </YStack>
      {Boolean(offer.takedownNote) && <TakedownBanner note={offer.takedownNote} />}
      <FailureBanner error={statusChange.error} />
      <XStack flexWrap="wrap" alignItems="center" gap={8}>
        <ActionButton
          isCompact
          variant="quiet"
          style={{ flexGrow: 1 }}
          icon={Pencil}
          label="Edit"
          aria-label={`Edit ${offer.title}`}
          onPress={() => openEditor({ offerId: offer.id })}
        />
        {!needsEditing && (
          <ActionButton
            isCompact
            variant={nextStatus === "published" ? "secondary" : "quiet"}
            style={{ flexGrow: 1 }}
            icon={icon}
            label={label}
            aria-label={`${label} ${offer.title}`}
            isLoading={statusChange.isPending}
            onPress={changeStatus}
          />
        )}
        <IconButton
          icon={Copy}
          label={`Duplicate ${offer.title}`}
          onPress={() => openEditor({ sourceOfferId: offer.id })}
        />
      </XStack>
    </ContentCard>
  );
}

function ScheduleSummary({ offer: { schedules, endDate } }) {
  const texts = formatScheduleSummary(schedules);
  if (endDate) texts.push(`Last day ${formatCalendarDate(endDate)}`);

  return (
    <XStack accessible flexWrap="wrap" columnGap={14}>
      {texts.map((text) => (
        <AppText
          key={text}
          variant="caption"
          color="foregroundMuted"
          style={{ minWidth: SUMMARY_COLUMN_WIDTH }}
        >
          {text}
        </AppText>
      ))}
    </XStack>
  );
}
