import ScrollText from "lucide-react-native/icons/scroll-text";
import { Divider } from "../../../components/base/Divider";
import { EmptyState } from "../../../components/base/EmptyState";
import { QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { RowsSkeleton } from "../../../components/base/Skeleton";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useAuditLog } from "../../../state/club/useAuditLog";
import { AuditEntryRow } from "./AuditEntryRow";

export function AuditLogScreen({ navigation }) {
  const now = useCurrentTime();
  const query = useAuditLog();

  return (
    <ScreenLayout
      title="Audit log"
      subtitle="Newest first"
      onBack={navigation.goBack}
      isScrollable={false}
    >
      <QueryList
        query={query}
        extraData={now}
        skeleton={<RowsSkeleton avatarRadius="input" />}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <AuditEntryRow entry={item} now={now} />}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title="Nothing logged yet"
            message="Every decision is written down here."
            actionLabel="Back to the club"
            onAction={navigation.goBack}
          />
        }
      />
    </ScreenLayout>
  );
}
