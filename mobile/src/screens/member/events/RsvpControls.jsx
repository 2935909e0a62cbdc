import { isEventFull } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { AppText } from "../../../components/base/AppText";
import { ConfirmSheet } from "../../../components/base/ConfirmSheet";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { StatusTag } from "../../../components/base/StatusTag";
import { useAnnouncement } from "../../../components/base/useAnnouncement";
import { useAttendance } from "../../../state/events/useAttendance";
import { useSetAttendance } from "../../../state/events/useEventActions";

const OWN_STATUS_TEXTS = {
  going: {
    tone: "success",
    statusLabel: "You're going",
    leaveLabel: "Cancel RSVP",
    confirmTitle: "Give up your place?",
    confirmMessage: "The event is full, so your place goes to someone else straight away.",
    confirmLabel: "Give up my place"
  },
  waiting: {
    tone: "highlight",
    statusLabel: "On the waiting list",
    hint: "We'll e-mail you when a place is yours.",
    leaveLabel: "Leave the list",
    confirmTitle: "Leave the waiting list?",
    confirmMessage: "If you join again later, you start at the back.",
    confirmLabel: "Leave the waiting list"
  }
};

const RESULT_ANNOUNCEMENTS = {
  going: OWN_STATUS_TEXTS.going.statusLabel,
  waiting: OWN_STATUS_TEXTS.waiting.statusLabel,
  left: "You're off the list"
};

/** The RSVP toggle of an open event. */
export function RsvpControls({ event }) {
  const ownStatus = useAttendance().data?.[event.id];
  const change = useSetAttendance(event.id);
  // The member's own RSVP can fill the event a moment before the own status arrives.
  const isFull = isEventFull(event) && !(change.isPending && change.variables === "going");
  useAnnouncement(change.isSuccess ? RESULT_ANNOUNCEMENTS[change.data.status ?? "left"] : null);

  if (ownStatus)
    return <LeaveControls texts={OWN_STATUS_TEXTS[ownStatus]} isFull={isFull} change={change} />;
  return (
    <>
      {isFull && !change.error && <AlertBanner tone="warning" message="Event full" />}
      <FailureBanner error={change.error} />
      <ActionButton
        label={isFull ? "Join the waiting list" : "RSVP"}
        isLoading={change.isPending}
        onPress={() => change.mutate(isFull ? "waiting" : "going")}
      />
    </>
  );
}

function LeaveControls({ texts, isFull, change }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function leaveEvent() {
    setIsConfirming(false);
    change.mutate(null);
  }

  return (
    <>
      <FailureBanner error={change.error} />
      {texts.hint && (
        <AppText variant="caption" color="foregroundMuted">
          {texts.hint}
        </AppText>
      )}
      <XStack flexWrap="wrap" alignItems="center" columnGap={16} rowGap={8}>
        <StatusTag
          tone={texts.tone}
          label={texts.statusLabel}
          alignSelf="center"
          paddingVertical={8}
        />
        <YStack flexGrow={1}>
          <ActionButton
            label={texts.leaveLabel}
            variant="quiet"
            isCompact
            isLoading={change.isPending}
            onPress={() => (isFull ? setIsConfirming(true) : leaveEvent())}
          />
        </YStack>
      </XStack>
      <ConfirmSheet
        isOpen={isConfirming}
        title={texts.confirmTitle}
        message={texts.confirmMessage}
        confirmLabel={texts.confirmLabel}
        cancelLabel="Stay"
        onConfirm={leaveEvent}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
