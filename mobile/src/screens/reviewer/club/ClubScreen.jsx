import ScrollText from "lucide-react-native/icons/scroll-text";
import Trash from "lucide-react-native/icons/trash-2";
import { ContentSection } from "../../../components/base/ContentSection";
import { ListRow } from "../../../components/base/ListRow";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { RowGroup } from "../../../components/base/RowGroup";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useAuditLog } from "../../../state/club/useAuditLog";
import { useUnfinishedDeletions } from "../../../state/club/useDeletionRequests";
import { useReviewers } from "../../../state/club/useReviewers";
import { ProfileButton } from "../../account/ProfileButton";
import { QueueRow } from "../QueueRow";
import { AuditEntryRow } from "./AuditEntryRow";
import { ReviewersSection } from "./ReviewersSection";

const RECENT_ENTRY_COUNT = 3;

export function ClubScreen({ navigation }) {
  const now = useCurrentTime();
  const { data: recentEntries = [] } = useAuditLog({ pageSize: RECENT_ENTRY_COUNT });
  const deletionsQuery = useUnfinishedDeletions();
  const reviewersQuery = useReviewers();

  return (
    <ScreenLayout
      title="Club"
      subtitle="Who runs it, and what they did"
      headerTrailing={<ProfileButton />}
    >
      <OfflineBanner query={reviewersQuery} />
      <RowGroup>
        <QueueRow
          query={deletionsQuery}
          icon={Trash}
          title="Deletion requests"
          subtitle="Each is due within 30 days"
          onPress={() => navigation.navigate("DeletionRequests")}
        />
        <ListRow
          icon={ScrollText}
          title="Audit log"
          subtitle="Every reviewer action"
          onPress={() => navigation.navigate("AuditLog")}
        />
      </RowGroup>
      <ReviewersSection query={reviewersQuery} />
      {recentEntries.length > 0 && (
        <ContentSection title="Latest activity">
          <RowGroup>
            {recentEntries.map((entry) => (
              <AuditEntryRow key={entry.id} entry={entry} now={now} />
            ))}
          </RowGroup>
        </ContentSection>
      )}
    </ScreenLayout>
  );
}
