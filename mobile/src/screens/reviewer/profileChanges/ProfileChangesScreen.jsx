import Check from "lucide-react-native/icons/check";
import { EmptyState } from "../../../components/base/EmptyState";
import { CardSeparator, QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useRowSheet } from "../../../hooks/useRowSheet";
import { usePendingProfileChanges } from "../../../state/profiles/usePendingProfileChanges";
import { DeclineChangeSheet } from "./DeclineChangeSheet";
import { ProfileChangeCard } from "./ProfileChangeCard";
import { ProfileChangesSkeleton } from "./ProfileChangesSkeleton";

export function ProfileChangesScreen({ navigation }) {
  const query = usePendingProfileChanges();
  const { row: declinedChange, openSheet, sheetProps } = useRowSheet();

  return (
    <ScreenLayout title="New names and photos" onBack={navigation.goBack} isScrollable={false}>
      <QueryList
        query={query}
        // The key keeps a recycled card from showing another change's request state.
        renderItem={({ item }) => (
          <ProfileChangeCard key={item.changeId} change={item} onDecline={openSheet} />
        )}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<ProfileChangesSkeleton />}
        emptyState={
          <EmptyState
            icon={Check}
            title="Nothing is waiting"
            message="When a member asks for a new name or photo on their card, it shows up here."
            actionLabel="Back to members"
            onAction={navigation.goBack}
          />
        }
      />
      {declinedChange && (
        <DeclineChangeSheet key={declinedChange.changeId} change={declinedChange} {...sheetProps} />
      )}
    </ScreenLayout>
  );
}
