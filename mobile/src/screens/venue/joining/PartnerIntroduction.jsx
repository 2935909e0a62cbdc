import { YStack } from "@tamagui/stacks";
import Clock from "lucide-react-native/icons/clock";
import KeyRound from "lucide-react-native/icons/key-round";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { AppText } from "../../../components/base/AppText";
import { ListRow } from "../../../components/base/ListRow";
import { VenueIllustration } from "../../../components/brand/VenueIllustration";
import { useIllustrationHeight } from "../../shared/useIllustrationHeight";

export function PartnerIntroduction() {
  const illustrationHeight = useIllustrationHeight();

  return (
    <>
      <YStack height={illustrationHeight} borderRadius="card" overflow="hidden">
        <VenueIllustration seed="partner" kind="bar" />
      </YStack>
      <YStack gap={8}>
        <AppText role="heading" variant="title">
          Fill your quiet hours with the trade
        </AppText>
        <AppText color="foregroundMuted">
          Fyraften&apos;s members are the city&apos;s chefs, bartenders and waiters, each checked by
          hand.
        </AppText>
      </YStack>
      <YStack>
        <ListRow
          icon={Clock}
          title="Your offers, your hours"
          subtitle="Pause one or close for a night with a tap."
        />
        <ListRow
          icon={KeyRound}
          title="Nothing new at the till"
          subtitle="Staff confirm with a PIN on the member's phone."
        />
        <ListRow
          icon={ReceiptText}
          title="Numbers for your bookkeeper"
          subtitle="Every discount is listed, ready to export."
        />
      </YStack>
    </>
  );
}
