import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useLiveQuery } from "../queries/useLiveQuery";
import { EVENT_LIST_KEY } from "./useEventLists";

/** Starts from the newest list that holds the event, so that it opens at once, offline too. */
export function useEvent(eventId) {
  const queryClient = useQueryClient();
  const listedCopy = useMemo(() => findListedCopy(queryClient, eventId), [queryClient, eventId]);
  return useLiveQuery({ document: `events/${eventId}` }, listedCopy);
}

function findListedCopy(queryClient, eventId) {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: isEventList })
    .map(({ state }) => ({
      initialData: state.data?.find((event) => event.id === eventId),
      initialDataUpdatedAt: state.dataUpdatedAt
    }))
    .sort((a, b) => b.initialDataUpdatedAt - a.initialDataUpdatedAt)
    .find(({ initialData }) => initialData);
}

function isEventList({ queryKey: [scope, descriptor] }) {
  return scope === EVENT_LIST_KEY || descriptor?.collection === "events";
}
