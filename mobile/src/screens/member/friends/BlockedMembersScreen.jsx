import { toast } from "@tamagui/toast";
import Ban from "lucide-react-native/icons/ban";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { Divider } from "../../../components/base/Divider";
import { EmptyState } from "../../../components/base/EmptyState";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { PersonActionRow } from "../../../components/members/PersonActionRow";
import { useBlockedMembers, useUnblockMember } from "../../../state/friends/useBlocks";

export function BlockedMembersScreen({ navigation }) {
  const blockedMembers = useBlockedMembers();
  const unblocking = useUnblockMember(() => toast("Unblocked"));

  function renderMember({ item: member }) {
    const { fullName, memberNumber } = member;
    return (
      <PersonActionRow
        person={member}
        subtitle={memberNumber}
        action={
          <ActionButton
            label="Unblock"
            aria-label={`Unblock ${fullName}`}
            variant="secondary"
            isCompact
            isLoading={unblocking.isPending && unblocking.variables.memberNumber === memberNumber}
            onPress={() => unblocking.mutate({ memberNumber })}
          />
        }
      />
    );
  }

  return (
    <ScreenLayout
      title="Blocked members"
      onBack={navigation.goBack}
      isScrollable={false}
      footer={unblocking.error && <FailureBanner error={unblocking.error} />}
    >
      <QueryList
        query={blockedMembers}
        header={
          blockedMembers.data?.length > 0 && (
            <AppText color="foregroundMuted">
              They can't find you in search or send you requests, and they aren't told.
            </AppText>
          )
        }
        emptyState={
          <EmptyState
            icon={Ban}
            title="Nobody is blocked"
            message="To block someone, open their page from search, your friends or a guest list."
          />
        }
        renderItem={renderMember}
        ItemSeparatorComponent={Divider}
      />
    </ScreenLayout>
  );
}
