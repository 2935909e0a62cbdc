import { exportRedemptionsSchema } from "@fyraften/domain";
import { requireVenueStaff } from "../auth/accessGuards.js";
import { createLazyHandler } from "./createLazyHandler.js";

const loadExportService = () => import("../reports/exportService.js");

export const reportCallables = {
  exportRedemptionsCsv: {
    schema: exportRedemptionsSchema,
    authorize: requireVenueStaff,
    handler: createLazyHandler(loadExportService, "exportRedemptionsCsv"),
    options: { memory: "1GiB", timeoutSeconds: 120, concurrency: 2 }
  }
};
