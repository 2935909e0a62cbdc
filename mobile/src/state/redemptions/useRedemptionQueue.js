import { useStore } from "zustand";
import { useSession } from "../session/SessionProvider";

export function useRedemptionQueue() {
  return useSession((session) => session.redemptionQueue);
}

/** The signed-in account's queue entries, oldest first. */
export function useQueueEntries() {
  return useStore(useRedemptionQueue().store, (state) => state.entries);
}

export function useHasCorruptQueueEntry() {
  return useStore(useRedemptionQueue().store, (state) => state.hasCorruptEntry);
}
