import { JOB_ROLE_LABELS } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import UsersRound from "lucide-react-native/icons/users-round";
import { useState } from "react";
import { Avatar } from "../../../components/base/Avatar";
import { Divider } from "../../../components/base/Divider";
import { EmptyState } from "../../../components/base/EmptyState";
import { FilterChip } from "../../../components/base/FilterChip";
import { ListRow } from "../../../components/base/ListRow";
import { QueryList } from "../../../components/base/QueryList";
import { RowGroup } from "../../../components/base/RowGroup";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { SearchField } from "../../../components/forms/SearchField";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useMemberDirectory } from "../../../state/members/useMemberDirectory";
import { joinDetails } from "../../../utils/textFormats";
import { ProfileButton } from "../../account/ProfileButton";
import { ProfileChangesRow } from "../profileChanges/ProfileChangesRow";
import { MemberStatusTag } from "./MemberStatusTag";
import { OpenReportsRow } from "./OpenReportsRow";

export function MemberDirectoryScreen({ navigation }) {
  const [inputText, setInputText] = useState("");
  const [isSuspendedOnly, setIsSuspendedOnly] = useState(false);
  const searchText = useDebouncedValue(inputText.trim());
  const query = useMemberDirectory({ searchText, isSuspendedOnly });

  function clearFilters() {
    setInputText("");
    setIsSuspendedOnly(false);
  }

  return (
    <ScreenLayout
      title="Members"
      subtitle="Everyone with a card"
      headerTrailing={<ProfileButton />}
      isScrollable={false}
    >
      <YStack paddingHorizontal="gutter" paddingBottom={12}>
        <SearchField
          placeholder="Name or member number"
          value={inputText}
          onChangeText={setInputText}
        />
      </YStack>
      <QueryList
        query={query}
        ItemSeparatorComponent={Divider}
        header={
          <>
            {!searchText && (
              <RowGroup>
                <OpenReportsRow />
                <ProfileChangesRow />
              </RowGroup>
            )}
            <XStack gap={8}>
              <FilterChip
                role="radio"
                label="All"
                isSelected={!isSuspendedOnly}
                onPress={() => setIsSuspendedOnly(false)}
              />
              <FilterChip
                role="radio"
                label="Suspended"
                isSelected={isSuspendedOnly}
                onPress={() => setIsSuspendedOnly(true)}
              />
            </XStack>
          </>
        }
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            onPress={() => navigation.navigate("MemberReview", { memberUserId: item.id })}
          />
        )}
        emptyState={
          searchText || isSuspendedOnly ? (
            <EmptyState
              icon={UsersRound}
              title={searchText ? "No member matches" : "Nobody is suspended"}
              message={searchText && "Try a last name, or a number like 123."}
              actionLabel="Show all members"
              onAction={clearFilters}
            />
          ) : (
            <EmptyState
              icon={UsersRound}
              title="No members yet"
              message="Everyone you approve shows up here."
              actionLabel="See applications"
              onAction={() => navigation.navigate("Applications")}
            />
          )
        }
      />
    </ScreenLayout>
  );
}

function MemberRow({ member, onPress }) {
  return (
    <ListRow
      leading={<Avatar fullName={member.fullName} photoUrl={member.photoUrl} />}
      title={member.fullName}
      subtitle={joinDetails(member.memberNumber, JOB_ROLE_LABELS[member.jobRole])}
      trailing={member.status === "active" ? undefined : <MemberStatusTag status={member.status} />}
      onPress={onPress}
    />
  );
}
