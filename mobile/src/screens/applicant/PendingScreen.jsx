import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import { useEffect } from "react";
import { ActionButton } from "../../components/base/ActionButton";
import { AlertBanner } from "../../components/base/AlertBanner";
import { AppText } from "../../components/base/AppText";
import { Avatar } from "../../components/base/Avatar";
import { ContentCard } from "../../components/base/ContentCard";
import { Divider } from "../../components/base/Divider";
import { OfflineBanner } from "../../components/base/OfflineBanner";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { StatusTag } from "../../components/base/StatusTag";
import { useAnnouncement } from "../../components/base/useAnnouncement";
import { VenueIllustration } from "../../components/brand/VenueIllustration";
import { useDraftRemoval } from "../../state/applications/useApplicationDraft";
import { formatJob } from "../../utils/formatJob";
import { ProfileButton } from "../account/ProfileButton";
import { useIllustrationHeight } from "../shared/useIllustrationHeight";
import { ApplicationSteps } from "./ApplicationSteps";

const VENUE_KIND_BY_ROLE = { bartender: "bar", barista: "cafe" };
const STATUS_TEXTS = {
  pending: {
    title: "Nearly there",
    subtitle: "We have your application",
    label: "Pending",
    tone: "highlight"
  },
  rejected: {
    title: "Not quite yet",
    subtitle: "Fix it and send it again",
    label: "Rejected",
    tone: "danger"
  },
  approved: { title: "You're in", subtitle: "Welcome to the club", label: "Approved", tone: "live" }
};

/** The status of the application that `query` holds. */
export function PendingScreen({ query }) {
  const navigation = useNavigation();
  const illustrationHeight = useIllustrationHeight();
  const application = query.data;
  const { title, subtitle, label, tone } = STATUS_TEXTS[application.status];
  const isRejected = application.status === "rejected";
  useAnnouncement(`Your application is ${application.status}.`);

  // A submission can reach the server although its call timed out and left the draft behind.
  const removeDraft = useDraftRemoval();
  useEffect(() => {
    if (!isRejected) removeDraft();
  }, [isRejected, removeDraft]);

  return (
    <ScreenLayout
      title={title}
      subtitle={subtitle}
      headerTrailing={<ProfileButton />}
      footer={
        isRejected && (
          <ActionButton label="Resubmit" onPress={() => navigation.navigate("Resubmission")} />
        )
      }
    >
      <OfflineBanner query={query} />
      {isRejected && (
        <AlertBanner
          tone="warning"
          title="The reviewer's note"
          message={application.reviewerNote}
        />
      )}
      <ContentCard padding={0} gap={0} borderRadius="card">
        <YStack height={illustrationHeight}>
          <VenueIllustration
            seed={application.workplace}
            kind={VENUE_KIND_BY_ROLE[application.jobRole] ?? "restaurant"}
          />
        </YStack>
        <YStack padding={16} gap={16}>
          <XStack alignItems="center" gap={12}>
            <Avatar fullName={application.fullName} photoUrl={application.photoUrl} size={56} />
            <YStack flex={1}>
              <AppText variant="heading" numberOfLines={3}>
                {application.fullName}
              </AppText>
              <AppText variant="caption" color="foregroundMuted" numberOfLines={2}>
                {formatJob(application)}
              </AppText>
            </YStack>
          </XStack>
          <Divider />
          <XStack alignItems="center" justifyContent="space-between" gap={12}>
            <AppText variant="subhead">Status</AppText>
            <StatusTag label={label} tone={tone} alignSelf="center" />
          </XStack>
          <ApplicationSteps application={application} />
        </YStack>
      </ContentCard>
    </ScreenLayout>
  );
}
