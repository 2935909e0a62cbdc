import { exportRedemptionsSchema } from "@fyraften/domain";
import { requireVenueStaff } from "../auth/accessGuards.js";
import { exportRedemptionsCsv } from "../reports/exportService.js";

export const reportCallables = {
  exportRedemptionsCsv: {
    schema: exportRedemptionsSchema,
    authorize: requireVenueStaff,
    handler: exportRedemptionsCsv,
    options: { memory: "1GiB", timeoutSeconds: 120, concurrency: 2 }
  }
};
