import { YStack } from "@tamagui/stacks";
import CheckCheck from "lucide-react-native/icons/check-check";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { Divider } from "../../../components/base/Divider";
import { EmptyState } from "../../../components/base/EmptyState";
import { QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { SearchField } from "../../../components/forms/SearchField";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useApplicationQueue } from "../../../state/applications/useApplicationQueue";
import { formatCount } from "../../../utils/textFormats";
import { ProfileButton } from "../../account/ProfileButton";
import { ApplicationRow } from "./ApplicationRow";

export function ApplicationQueueScreen({ navigation }) {
  const now = useCurrentTime();
  const [inputText, setInputText] = useState("");
  const searchText = useDebouncedValue(inputText.trim());
  const { query, waitingCount } = useApplicationQueue(searchText);

  return (
    <ScreenLayout
      title="Applications"
      subtitle={
        waitingCount > 0
          ? `${formatCount(waitingCount, "waiting", "waiting")} · oldest first`
          : "Oldest first"
      }
      headerTrailing={<ProfileButton />}
      isScrollable={false}
    >
      <YStack paddingHorizontal="gutter" paddingBottom={8}>
        <SearchField
          placeholder="Name or workplace"
          value={inputText}
          onChangeText={setInputText}
        />
      </YStack>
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
              title="No waiting application matches"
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
    </ScreenLayout>
  );
}
