import AtSign from "lucide-react-native/icons/at-sign";
import Ban from "lucide-react-native/icons/ban";
import FileText from "lucide-react-native/icons/file-text";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { ContentSection } from "../../components/base/ContentSection";
import { FailureBanner } from "../../components/base/FailureBanner";
import { ListRow } from "../../components/base/ListRow";
import { OfflineBanner } from "../../components/base/OfflineBanner";
import { RowGroup } from "../../components/base/RowGroup";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { Skeleton, SkeletonBlock } from "../../components/base/Skeleton";
import { useAccount, useActiveView } from "../../state/session/SessionProvider";
import { useOwnMember } from "../../state/useOwnMember";
import { SavingsSummary } from "../member/card/SavingsSummary";
import { VisitSharingRow } from "../member/friends/VisitSharingRow";
import { RecentVisits } from "../member/history/RecentVisits";
import { ContactRow } from "../shared/ContactRow";
import { DownloadDataRow } from "./DownloadDataRow";
import { ProfileIdentity } from "./ProfileIdentity";
import { SignOutRow } from "./SignOutRow";
import { ViewSwitcher } from "./ViewSwitcher";

/** The account screen of every role. The member's own sections show only beside her card. */
export function MemberProfileScreen({ navigation }) {
  const { email, access } = useAccount();
  const memberQuery = useOwnMember();
  const isMemberView = useActiveView()?.kind === "membership" && access.memberStatus === "active";
  const openRoute = (name, params) => () => navigation.navigate(name, params);

  return (
    <ScreenLayout title="Profile" onBack={navigation.goBack}>
      <ProfileIdentity member={memberQuery.data} email={email} />
      {isMemberView && (
        <>
          <OfflineBanner query={memberQuery} />
          {memberQuery.data ? <SavingsSummary /> : <SavingsFallback query={memberQuery} />}
          <RecentVisits />
          <RowGroup>
            <ListRow icon={Pencil} title="Edit profile" onPress={openRoute("EditProfile")} />
            {memberQuery.data && <VisitSharingRow />}
            <ListRow icon={Ban} title="Blocked members" onPress={openRoute("BlockedMembers")} />
          </RowGroup>
        </>
      )}
      <ViewSwitcher />
      <ContentSection title="Your data">
        <RowGroup>
          <ListRow
            icon={AtSign}
            title="Sign-in address"
            subtitle={email}
            onPress={openRoute("ChangeEmail")}
          />
          <DownloadDataRow />
          <ListRow
            icon={Trash}
            title="Delete my data"
            isDestructive
            onPress={openRoute("DeleteData")}
          />
        </RowGroup>
      </ContentSection>
      <ContentSection title="The club">
        <RowGroup>
          <ContactRow />
          <ListRow
            icon={Lock}
            title="Privacy notice"
            onPress={openRoute("Legal", { page: "privacy" })}
          />
          <ListRow icon={FileText} title="Terms" onPress={openRoute("Legal", { page: "terms" })} />
        </RowGroup>
      </ContentSection>
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </ScreenLayout>
  );
}

function SavingsFallback({ query }) {
  if (query.error) return <FailureBanner error={query.error} onRetry={() => query.refetch()} />;
  return (
    <Skeleton>
      <SkeletonBlock height={72} borderRadius="panel" />
    </Skeleton>
  );
}
