import { useQueryClient } from "@tanstack/react-query";
import { useCallable } from "../queries/useCallable";
import { useLiveQuery } from "../queries/useLiveQuery";
import { useAccount } from "../session/SessionProvider";
import { MEMBER_SEARCH_KEY } from "./useMemberSearch";

/** The profiles of the members whom the signed-in member has blocked. */
export function useBlockedMembers() {
  return useBlocks(selectProfiles);
}

export function useBlockedUserIds() {
  return useBlocks(selectUserIds);
}

export function useBlockMember(onSuccess) {
  return useBlockChange("blockMember", onSuccess);
}

export function useUnblockMember(onSuccess) {
  return useBlockChange("unblockMember", onSuccess);
}

function useBlocks(select) {
  return useLiveQuery(
    { collection: "blocks", where: [["blockerUserId", "==", useAccount().userId]] },
    { isStored: true, select }
  );
}

function useBlockChange(functionName, onSuccess) {
  const queryClient = useQueryClient();
  return useCallable(functionName, {
    onSuccess() {
      queryClient.resetQueries({ queryKey: [MEMBER_SEARCH_KEY] });
      onSuccess();
    }
  });
}

function selectProfiles(blocks) {
  return blocks.filter(({ profile }) => profile).map(({ id, profile }) => ({ ...profile, id }));
}

function selectUserIds(blocks) {
  return blocks.map(({ blockedUserId }) => blockedUserId);
}
