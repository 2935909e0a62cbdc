import { SECOND_MS } from "@fyraften/domain";

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

/** `getSettings` returns `{ smtpUrl, from }`; it is a function because secrets load at run time. */
export function createMailSender(getSettings) {
  return {
    async sendMail({ to, subject, text, html }) {
      const { smtpUrl, from } = getSettings();
      const { createTransport } = await import("nodemailer");
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS
      });
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text, html });
    }
  };
}
