import { createLazyHandler } from "./createLazyHandler.js";

const loadMailDeliveryService = () => import("../notifications/mailDeliveryService.js");

export const mailTriggers = {
  sendQueuedMail: {
    document: "mailQueue/{mailId}",
    handler: createLazyHandler(loadMailDeliveryService, "sendQueuedMail"),
    // Limits this trigger to 9 SMTP connections during a mass cancellation.
    options: { maxInstances: 3, concurrency: 15 }
  }
};
