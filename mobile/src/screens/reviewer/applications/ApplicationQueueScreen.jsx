import CheckCheck from "lucide-react-native/icons/check-check";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { Divider } from "../../../components/base/Divider";
import { EmptyState } from "../../../components/base/EmptyState";
import { QueryList } from "../../../components/base/QueryList";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useApplicationQueue } from "../../../state/applications/useApplicationQueue";
import { formatCount } from "../../../utils/textFormats";
import { SearchTabLayout } from "../SearchTabLayout";
import { ApplicationRow } from "./ApplicationRow";

export function ApplicationQueueScreen({ navigation }) {
  const now = useCurrentTime();
  const [inputText, setInputText] = useState("");
  const searchText = useDebouncedValue(inputText.trim());
  const { query, waitingCount } = useApplicationQueue(searchText);

  return (
    <SearchTabLayout
      title="Applications"
      subtitle={
        waitingCount > 0
          ? `${formatCount(waitingCount, "waiting", "waiting")} · oldest first`
          : "Oldest first"
      }
      placeholder="Name or workplace"
      value={inputText}
      onChangeText={setInputText}
    >
      <QueryList
        testID="application-queue"
        query={query}
        extraData={now}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ApplicationRow
            application={item}
            now={now}
            onPress={() => navigation.navigate("ApplicationReview", { applicationId: item.id })}
          />
        )}
        emptyState={
          searchText ? (
            <EmptyState
              icon={Search}
              title="No match in the queue"
              message="Someone who was approved is on the Members tab."
              actionLabel="Clear"
              onAction={() => setInputText("")}
            />
          ) : (
            <EmptyState
              icon={CheckCheck}
              venueKind="cafe"
              title="All caught up"
              message="Nobody is waiting. New applications show up here as they arrive."
            />
          )
        }
      />
    </SearchTabLayout>
  );
}
