import { getCopenhagenDate } from "@fyraften/domain";
import { consumeDailyLimit } from "../auth/rateLimitService.js";
import { PERSONAL_DATA_AREAS } from "./personalDataAreas.js";

const MAX_DAILY_EXPORT_COUNT = 10;

export async function exportPersonalData(context) {
  const { database, caller, now } = context;
  const { userId } = caller;
  await consumeDailyLimit({
    database,
    action: "dataExport",
    userId,
    limit: MAX_DAILY_EXPORT_COUNT,
    reason: "data_export_limit",
    now
  });

  const sections = await Promise.all(
    PERSONAL_DATA_AREAS.toReversed().map(({ exportData }) => exportData({ ...context, userId }))
  );
  return {
    fileName: `fyraften-my-data-${getCopenhagenDate(now)}.json`,
    json: JSON.stringify(Object.assign({ exportedAt: now }, ...sections), null, 2)
  };
}
