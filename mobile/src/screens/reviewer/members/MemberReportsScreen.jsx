import Flag from "lucide-react-native/icons/flag";
import { EmptyState } from "../../../components/base/EmptyState";
import { CardSeparator, QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useOpenReports } from "../../../state/members/useMemberReports";
import { ReportCard } from "./ReportCard";
import { ReportsSkeleton } from "./ReportsSkeleton";

export function MemberReportsScreen({ navigation }) {
  const query = useOpenReports();

  return (
    <ScreenLayout
      title="Reports"
      subtitle="Open, oldest first"
      onBack={navigation.goBack}
      isScrollable={false}
    >
      <QueryList
        query={query}
        skeleton={<ReportsSkeleton />}
        ItemSeparatorComponent={CardSeparator}
        // The key stops a recycled cell from carrying one report's call state to another.
        renderItem={({ item }) => (
          <ReportCard
            key={item.id}
            report={item}
            onViewMember={() =>
              navigation.navigate("MemberReview", { memberUserId: item.reportedUserId })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={Flag}
            title="No open reports"
            message="Members' reports show up here."
            actionLabel="Back to members"
            onAction={navigation.goBack}
          />
        }
      />
    </ScreenLayout>
  );
}
