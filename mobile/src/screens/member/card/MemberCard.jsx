import { formatCalendarDate, JOB_ROLE_LABELS } from "@fyraften/domain";
import { Theme } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useWindowDimensions } from "react-native";
import { Divider } from "../../../components/base/Divider";
import { StatusTag } from "../../../components/base/StatusTag";
import { Wordmark } from "../../../components/brand/Wordmark";
import { CardPhoto } from "./CardPhoto";
import { CardText } from "./CardText";
import { LiveRing, LiveTime } from "./LiveClock";

const RING_GAP = 26;
const MIN_REGULAR_WINDOW_HEIGHT = 700;
const MAX_TITLE_NAME_LENGTH = 28;
const LAYOUTS = {
  regular: { ringSize: 204, padding: 20, gap: 12, timeStyle: { fontSize: 40, lineHeight: 48 } },
  compact: { ringSize: 120, padding: 16, gap: 4, timeStyle: { fontSize: 28, lineHeight: 34 } }
};

export function MemberCard({ member, isCheckOverdue }) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const { ringSize, padding, gap, timeStyle } = isCompact ? LAYOUTS.compact : LAYOUTS.regular;
  const isNameSmall = isCompact || member.fullName.length > MAX_TITLE_NAME_LENGTH;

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
            <CardText variant={isNameSmall ? "heading" : "title"} align="center">
              {member.fullName}
            </CardText>
            <CardText color="foregroundMuted" align="center">
              {JOB_ROLE_LABELS[member.jobRole]}
            </CardText>
            <LiveTime
              variant="subhead"
              color={isCheckOverdue ? "highlight" : "live"}
              style={timeStyle}
            />
          </YStack>
        </YStack>
        <Divider />
        <XStack justifyContent="space-between" gap={12} flexWrap="wrap">
          <CardField label="Member number" value={member.memberNumber} />
          <CardField
            label="Member since"
            value={formatCalendarDate(member.memberSince)}
            align="right"
          />
        </XStack>
      </YStack>
    </Theme>
  );
}

function CardField({ label, value, align }) {
  return (
    <YStack accessible>
      <CardText variant="caption" color="foregroundMuted" align={align}>
        {label}
      </CardText>
      <CardText variant="heading" isTabular align={align}>
        {value}
      </CardText>
    </YStack>
  );
}
