import { createLazyHandler } from "./createLazyHandler.js";

const loadMailDeliveryService = () => import("../notifications/mailDeliveryService.js");

export const mailTriggers = {
  sendQueuedMail: {
    document: "mailQueue/{mailId}",
    handler: createLazyHandler(loadMailDeliveryService, "sendQueuedMail")
  }
};
