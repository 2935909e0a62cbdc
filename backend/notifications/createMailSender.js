import { SECOND_MS } from "@fyraften/domain";

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;
// Includes the wait for a pooled connection, and is shorter than a queued mail's lease.
const DEFAULT_SEND_TIMEOUT_MS = 45 * SECOND_MS;
const POOL_OPTIONS = {
  pool: true,
  maxConnections: 3,
  connectionTimeout: SMTP_TIMEOUT_MS,
  greetingTimeout: SMTP_TIMEOUT_MS,
  socketTimeout: SMTP_TIMEOUT_MS
};

/**
 * `getSettings` returns `{ smtpUrl, from }`; it is a function because secrets load at run time.
 * Concurrent sends share a connection pool. It closes after the last one, because an idle instance
 * is frozen and its sockets go stale.
 */
export function createMailSender(getSettings) {
  let transport;
  let pendingSendCount = 0;

  return {
    /** A rejection's `isRecipientRefused` says that the server will not deliver to `to`. */
    async sendMail({ to, subject, text, html }, { timeoutMs = DEFAULT_SEND_TIMEOUT_MS } = {}) {
      const { smtpUrl, from } = getSettings();
      const { createTransport } = await import("nodemailer");
      const signal = AbortSignal.timeout(timeoutMs);

      if (pendingSendCount === 0) transport = createTransport({ url: smtpUrl, ...POOL_OPTIONS });
      pendingSendCount += 1;
      try {
        await transport.sendMail({
          from,
          to: { name: "", address: to },
          subject,
          text,
          html,
          signal
        });
      } catch (error) {
        throw createAnonymousError(error);
      } finally {
        pendingSendCount -= 1;
        if (pendingSendCount === 0) transport.close();
      }
    }
  };
}

// A server's reply can quote the recipient, which must stay out of logs and crash reports.
function createAnonymousError({ code, command, responseCode }) {
  const error = new Error(`SMTP ${command} failed with code ${code}, responseCode ${responseCode}`);
  return Object.assign(error, { isRecipientRefused: command === "RCPT TO" && responseCode >= 500 });
}
