import { SECOND_MS } from "@fyraften/domain";

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

/** `getSettings` returns `{ smtpUrl, from }`; it is a function because secrets load at run time. */
export function createMailSender(getSettings) {
  return {
    /** A rejection's `isRecipientRefused` says that the server will not deliver to `to`. */
    async sendMail({ to, subject, text, html }) {
      const { smtpUrl, from } = getSettings();
      const { createTransport } = await import("nodemailer");
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS
      });
      await transport
        .sendMail({ from, to: { name: "", address: to }, subject, text, html })
        .catch(throwAnonymousError);
    }
  };
}

// A server's reply can quote the recipient, which must stay out of logs and crash reports.
function throwAnonymousError({ code, command, responseCode }) {
  const error = new Error(`SMTP ${command} failed with code ${code}, responseCode ${responseCode}`);
  throw Object.assign(error, { isRecipientRefused: command === "RCPT TO" && responseCode >= 500 });
}
