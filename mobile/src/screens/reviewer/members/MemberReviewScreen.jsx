import { formatCalendarDate, formatCopenhagenDate } from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { ContentSection } from "../../../components/base/ContentSection";
import { DetailRow } from "../../../components/base/DetailRow";
import { EmptyState } from "../../../components/base/EmptyState";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useMember } from "../../../state/members/useMemberDirectory";
import { useReportsAbout } from "../../../state/members/useMemberReports";
import { useAccount } from "../../../state/session/SessionProvider";
import { PersonSummary } from "../PersonSummary";
import { MemberSkeleton } from "./MemberSkeleton";
import { ReinstateAction, SuspendAction } from "./MemberStatusActions";
import { MemberStatusTag } from "./MemberStatusTag";
import { ReportCard } from "./ReportCard";
import { ReportsSkeleton } from "./ReportsSkeleton";

const STATUS_ACTIONS = { active: SuspendAction, suspended: ReinstateAction };

export function MemberReviewScreen({ navigation, route }) {
  const { memberUserId } = route.params;
  const query = useMember(memberUserId);
  const member = query.data;
  const isOwnCard = useAccount().userId === memberUserId;
  const StatusAction = !isOwnCard && STATUS_ACTIONS[member?.status];

  return (
    <ScreenLayout
      title="Member"
      onBack={navigation.goBack}
      footer={StatusAction && <StatusAction member={member} />}
    >
      <OfflineBanner query={query} />
      {member === undefined && <QueryFallback query={query} skeleton={<MemberSkeleton />} />}
      {member === null && (
        <EmptyState
          icon={UserRoundX}
          title="This member is gone"
          message="They deleted their data."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      )}
      {member && <MemberDetails member={member} />}
      {isOwnCard && (
        <AlertBanner message="This is your own card. Only another reviewer can change it." />
      )}
      {member && <MemberReports memberUserId={memberUserId} />}
    </ScreenLayout>
  );
}

function MemberDetails({ member }) {
  return (
    <>
      <PersonSummary person={member} detail={member.memberNumber} />
      {member.status === "suspended" && (
        <AlertBanner
          tone="warning"
          title={`Suspended on ${formatCopenhagenDate(new Date(member.suspendedAt), "d MMM yyyy")}`}
          message={member.suspensionNote}
        />
      )}
      <ContentCard>
        <XStack alignItems="center" justifyContent="space-between" gap={16}>
          <AppText color="foregroundMuted">Status</AppText>
          <MemberStatusTag status={member.status} />
        </XStack>
        <DetailRow label="Member since" value={formatCalendarDate(member.memberSince)} />
        <DetailRow label="Discounts used" value={String(member.redemptionCount)} />
      </ContentCard>
    </>
  );
}

function MemberReports({ memberUserId }) {
  const { data: reports, error, refetch } = useReportsAbout(memberUserId);

  return (
    <ContentSection title="Reports about this member">
      <FailureBanner error={error} onRetry={() => refetch()} />
      {!reports && !error && <ReportsSkeleton cardCount={1} />}
      {reports?.length === 0 && (
        <AppText color="foregroundMuted">Nobody has reported them.</AppText>
      )}
      {reports?.map((report) => (
        <ReportCard key={report.id} report={report} />
      ))}
    </ContentSection>
  );
}
