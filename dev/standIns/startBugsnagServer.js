import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { LOOPBACK_HOST } from "../devSettings.js";

export const TEST_BUGSNAG_API_KEY = "0123456789abcdef0123456789abcdef";

/** Starts a loopback server for Bugsnag's `endpoints`, which keeps each request body in `bodies`. */
export async function startBugsnagServer() {
  const bodies = [];
  const server = createServer(async (request, response) => {
    bodies.push(await text(request));
    response.end("OK");
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");

  const url = `http://${LOOPBACK_HOST}:${server.address().port}`;
  return {
    bodies,
    endpoints: { notify: `${url}/notify`, sessions: `${url}/sessions` },
    listEvents: () => bodies.flatMap((body) => JSON.parse(body).events ?? []),
    close() {
      server.close();
      server.closeAllConnections();
    }
  };
}
