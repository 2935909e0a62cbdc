import { deliverMail } from "../notifications/mailDeliveryService.js";

export const mailTriggers = {
  sendQueuedMail: {
    document: "mailQueue/{mailId}",
    handler: (context) => deliverMail(context, context.record.id)
  }
};
