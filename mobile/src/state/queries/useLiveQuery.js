import { useQuery } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";
import { liveQueryOptions } from "./liveQueryOptions";

/** `options` holds `isStored` and any useQuery option. A missing document gives null data. */
export function useLiveQuery(descriptor, options) {
  return useQuery(liveQueryOptions(useServices().database, descriptor, options));
}
