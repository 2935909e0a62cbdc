import { deletionByEmailSchema, formatCopenhagenDate } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import Clock from "lucide-react-native/icons/clock";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { Divider } from "../../../components/base/Divider";
import { EmptyState } from "../../../components/base/EmptyState";
import { ListRow } from "../../../components/base/ListRow";
import { QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { RowsSkeleton } from "../../../components/base/Skeleton";
import { StatusTag } from "../../../components/base/StatusTag";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useDeletionRequests } from "../../../state/club/useDeletionRequests";
import { useCallable } from "../../../state/queries/useCallable";
import { getDeletionState } from "../../../utils/getDeletionState";
import { formatRecentInstant } from "../../../utils/textFormats";
import { EmailSheet } from "../../shared/EmailSheet";

const STATE_TAGS = {
  running: { label: "In progress", tone: "neutral", icon: Clock },
  retrying: { label: "Retrying", tone: "warning" },
  overdue: { label: "Overdue", tone: "danger" },
  done: { label: "Done", tone: "success" }
};

export function DeletionRequestsScreen({ navigation }) {
  const now = useCurrentTime();
  const query = useDeletionRequests();
  const [isDeleting, setIsDeleting] = useState(false);
  const deletion = useCallable("requestDeletionByEmail", {
    onSuccess: () => toast("Deletion started")
  });

  return (
    <ScreenLayout
      title="Deletion requests"
      subtitle="They run by themselves"
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        <ActionButton
          label="Delete an account by address"
          variant="secondary"
          onPress={() => setIsDeleting(true)}
        />
      }
    >
      <QueryList
        query={query}
        extraData={now}
        skeleton={<RowsSkeleton hasAvatar={false} />}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <DeletionRequestRow request={item} now={now} />}
        emptyState={
          <EmptyState
            icon={Trash}
            title="No deletion requests"
            message="When someone deletes their data, you can follow it here."
          />
        }
      />
      <EmailSheet
        isOpen={isDeleting}
        title="Delete an account?"
        message="Do this only when the person has asked from that address. Their access ends at once, and their card, photos and friends are deleted for good."
        schema={deletionByEmailSchema}
        submitLabel="Delete for good"
        isDestructive
        onClose={() => setIsDeleting(false)}
        onSubmit={(input) => deletion.mutateAsync(input)}
      />
    </ScreenLayout>
  );
}

function DeletionRequestRow({ request, now }) {
  const { requestedAt, deadlineAt, completedAt } = request;
  const deadlineText = `Deadline ${formatCopenhagenDate(new Date(deadlineAt), "d MMM yyyy")}`;

  return (
    <ListRow
      title={`Requested ${formatCopenhagenDate(new Date(requestedAt), "d MMM yyyy")}`}
      subtitle={
        completedAt
          ? `${deadlineText}\nFinished ${formatRecentInstant(new Date(completedAt), now)}`
          : deadlineText
      }
      trailing={<StatusTag {...STATE_TAGS[getDeletionState(request, now)]} />}
    />
  );
}
