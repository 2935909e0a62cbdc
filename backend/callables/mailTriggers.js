import { createLazyHandler } from "./createLazyHandler.js";

const loadMailDeliveryService = () => import("../notifications/mailDeliveryService.js");

export const mailTriggers = {
  sendQueuedMail: {
    document: "mailQueue/{mailId}",
    handler: createLazyHandler(loadMailDeliveryService, "sendQueuedMail"),
    // A mass cancellation then uses at most 9 SMTP connections, and no send outlasts its lease.
    options: { maxInstances: 3, concurrency: 15 }
  }
};
