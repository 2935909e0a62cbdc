import { JOB_ROLE_LABELS } from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import Flag from "lucide-react-native/icons/flag";
import UserRoundPen from "lucide-react-native/icons/user-round-pen";
import UsersRound from "lucide-react-native/icons/users-round";
import { useState } from "react";
import { Avatar } from "../../../components/base/Avatar";
import { Divider } from "../../../components/base/Divider";
import { EmptyState } from "../../../components/base/EmptyState";
import { FilterChip } from "../../../components/base/FilterChip";
import { ListRow } from "../../../components/base/ListRow";
import { QueryList } from "../../../components/base/QueryList";
import { RowGroup } from "../../../components/base/RowGroup";
import { useHasRoomForIllustration } from "../../../components/layout/useHasRoomForIllustration";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useMemberDirectory } from "../../../state/members/useMemberDirectory";
import { useOpenReports } from "../../../state/members/useMemberReports";
import { usePendingProfileChanges } from "../../../state/profiles/usePendingProfileChanges";
import { joinDetails } from "../../../utils/textFormats";
import { QueueRow } from "../QueueRow";
import { SearchTabLayout } from "../SearchTabLayout";
import { MemberStatusTag } from "./MemberStatusTag";

export function MemberDirectoryScreen({ navigation }) {
  const [inputText, setInputText] = useState("");
  const [isSuspendedOnly, setIsSuspendedOnly] = useState(false);
  const searchText = useDebouncedValue(inputText.trim());
  const query = useMemberDirectory({ searchText, isSuspendedOnly });
  const hasRoomForIllustration = useHasRoomForIllustration();
  const hasFailed = !query.data && Boolean(query.error);
  const isFiltered = Boolean(searchText) || isSuspendedOnly;
  const isClubEmpty = !isFiltered && query.data?.length === 0;

  function clearFilters() {
    setInputText("");
    setIsSuspendedOnly(false);
  }

  return (
    <SearchTabLayout
      title="Members"
      subtitle="Everyone with a card"
      placeholder="Name or member number"
      value={inputText}
      onChangeText={setInputText}
    >
      <QueryList
        query={query}
        ItemSeparatorComponent={Divider}
        header={
          !hasFailed && (
            <>
              {!searchText && <MemberQueues navigation={navigation} />}
              {!isClubEmpty && (
                <StatusChips isSuspendedOnly={isSuspendedOnly} onChange={setIsSuspendedOnly} />
              )}
            </>
          )
        }
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            onPress={() => navigation.navigate("MemberReview", { memberUserId: item.id })}
          />
        )}
        emptyState={
          isFiltered ? (
            <EmptyState
              icon={UsersRound}
              hasIllustration={hasRoomForIllustration}
              title={searchText ? "No member matches" : "Nobody is suspended"}
              message={searchText && "Try a last name, or a number like 123."}
              actionLabel="Show all members"
              onAction={clearFilters}
            />
          ) : (
            <EmptyState
              icon={UsersRound}
              hasIllustration={hasRoomForIllustration}
              title="No members yet"
              message="Everyone you approve shows up here."
              actionLabel="See applications"
              onAction={() => navigation.navigate("Applications")}
            />
          )
        }
      />
    </SearchTabLayout>
  );
}

function StatusChips({ isSuspendedOnly, onChange }) {
  return (
    <XStack flexWrap="wrap" gap={8}>
      <FilterChip
        role="radio"
        label="All"
        isSelected={!isSuspendedOnly}
        onPress={() => onChange(false)}
      />
      <FilterChip
        role="radio"
        label="Suspended"
        isSelected={isSuspendedOnly}
        onPress={() => onChange(true)}
      />
    </XStack>
  );
}

function MemberQueues({ navigation }) {
  const reportsQuery = useOpenReports();
  const changesQuery = usePendingProfileChanges();
  return (
    <RowGroup>
      <QueueRow
        query={reportsQuery}
        icon={Flag}
        title="Reports"
        subtitle="Sent by members"
        onPress={() => navigation.navigate("MemberReports")}
      />
      <QueueRow
        query={changesQuery}
        icon={UserRoundPen}
        title="New names and photos"
        subtitle="For members' cards"
        onPress={() => navigation.navigate("ProfileChanges")}
      />
    </RowGroup>
  );
}

function MemberRow({ member, onPress }) {
  return (
    <ListRow
      leading={<Avatar fullName={member.fullName} photoUrl={member.photoUrl} />}
      title={member.fullName}
      subtitle={joinDetails(member.memberNumber, JOB_ROLE_LABELS[member.jobRole])}
      statusTag={member.status !== "active" && <MemberStatusTag status={member.status} />}
      onPress={onPress}
    />
  );
}
