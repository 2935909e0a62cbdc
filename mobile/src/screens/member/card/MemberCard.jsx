import { formatCalendarDate, JOB_ROLE_LABELS } from "@fyraften/domain";
import { Theme } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { AppText } from "../../../components/base/AppText";
import { Divider } from "../../../components/base/Divider";
import { StatusTag } from "../../../components/base/StatusTag";
import { useIsTextLarge } from "../../../components/base/useIsTextLarge";
import { Wordmark } from "../../../components/brand/Wordmark";
import { useIsShortLayout } from "../../../components/layout/useIsShortLayout";
import { hasLongName } from "../../../utils/hasLongName";
import { CardPhoto } from "./CardPhoto";
import { LiveRing, LiveTime } from "./LiveClock";

const RING_GAP = 26;
const REGULAR_LAYOUT = {
  ringSize: 204,
  padding: 20,
  gap: 12,
  nameVariant: "title",
  longNameVariant: "heading",
  timeStyle: { fontSize: 40, lineHeight: 48 }
};
const LARGE_TEXT_LAYOUT = { ...REGULAR_LAYOUT, ringSize: 148, padding: 16, gap: 8 };
const SHORT_LAYOUT = {
  ringSize: 116,
  padding: 16,
  gap: 4,
  nameVariant: "heading",
  longNameVariant: "bodyStrong",
  timeStyle: { fontSize: 28, lineHeight: 34 }
};

/** `children` form the card's last line. */
export function MemberCard({ member, isCheckOverdue, children }) {
  const isTextLarge = useIsTextLarge();
  const layout = getLayout({ isShort: useIsShortLayout(), isTextLarge });
  const { ringSize, padding, gap, timeStyle, nameVariant, longNameVariant } = layout;
  const isNameLong = hasLongName(member);

  return (
    <Theme name="night">
      <YStack gap={gap} padding={padding} borderRadius="card" backgroundColor="memberCard">
        <XStack alignItems="center" justifyContent="space-between" gap={8}>
          <Wordmark />
          {isCheckOverdue ? (
            <StatusTag tone="highlight" icon={CloudOff} label="Not checked" alignSelf="center" />
          ) : (
            <StatusTag tone="live" label="Active" alignSelf="center" />
          )}
        </XStack>
        <YStack alignItems="center" gap={gap}>
          <LiveRing size={ringSize} color={isCheckOverdue ? "highlight" : "live"}>
            <CardPhoto member={member} size={ringSize - RING_GAP} />
          </LiveRing>
          <YStack alignSelf="stretch">
            <AppText variant={isNameLong ? longNameVariant : nameVariant} align="center">
              {member.fullName}
            </AppText>
            <AppText color="foregroundMuted" align="center">
              {JOB_ROLE_LABELS[member.jobRole]}
            </AppText>
            <LiveTime
              variant="subhead"
              color={isCheckOverdue ? "highlight" : "live"}
              style={timeStyle}
            />
          </YStack>
        </YStack>
        <Divider />
        <XStack
          flexDirection={isTextLarge ? "column" : "row"}
          justifyContent="space-between"
          columnGap={12}
          rowGap={4}
        >
          <CardField
            label="Member number"
            value={member.memberNumber}
            align={isTextLarge ? "center" : "left"}
          />
          <CardField
            label="Member since"
            value={formatCalendarDate(member.memberSince)}
            align={isTextLarge ? "center" : "right"}
          />
        </XStack>
        {children}
      </YStack>
    </Theme>
  );
}

function getLayout({ isShort, isTextLarge }) {
  if (isShort) return SHORT_LAYOUT;
  return isTextLarge ? LARGE_TEXT_LAYOUT : REGULAR_LAYOUT;
}

function CardField({ label, value, align }) {
  return (
    <YStack accessible>
      <AppText variant="caption" color="foregroundMuted" align={align}>
        {label}
      </AppText>
      <AppText variant="heading" isTabular align={align}>
        {value}
      </AppText>
    </YStack>
  );
}
