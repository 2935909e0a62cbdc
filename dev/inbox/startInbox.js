import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import { LOOPBACK_HOST, PORTS } from "../devSettings.js";

/** Starts an SMTP server, and an HTTP server for GET /messages (newest first) and GET /clock. */
export async function startInbox({ clockOffsetMs, smtpPort = PORTS.smtp, httpPort = PORTS.inbox }) {
  const messages = [];
  const routes = { "/messages": messages, "/clock": { clockOffsetMs } };

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, session, callback) {
      const { subject, text, html } = await PostalMime.parse(await buffer(stream));
      messages.unshift({ to: session.envelope.rcptTo[0].address, subject, text, html });
      callback();
    }
  });
  smtpServer.on("error", (error) => console.error(`SMTP connection failed: ${error.message}`));

  const httpServer = createServer((request, response) => {
    const body = routes[request.url.split("?")[0]];
    response.writeHead(body ? 200 : 404, {
      "Content-Type": "application/json; charset=utf-8",
      "Access-Control-Allow-Origin": "*"
    });
    response.end(JSON.stringify(body ?? { paths: Object.keys(routes) }));
  });

  await once(smtpServer.listen(smtpPort, LOOPBACK_HOST), "listening");
  await once(httpServer.listen(httpPort, LOOPBACK_HOST), "listening");

  return {
    messages,
    smtpPort: smtpServer.server.address().port,
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await new Promise((resolve) => smtpServer.close(resolve));
    }
  };
}
