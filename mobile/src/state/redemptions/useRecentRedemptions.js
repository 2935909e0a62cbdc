import { useQuery } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";
import { useOwnMember } from "../useOwnMember";
import { recentRedemptionsOptions } from "./historyQueries";

export function useRecentRedemptions() {
  return useQuery(recentRedemptionsOptions(useServices().database, useOwnMember().data));
}
