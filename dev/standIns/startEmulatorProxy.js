import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline, Transform } from "node:stream";
import { LOOPBACK_HOST, PORTS } from "../devSettings.js";

const EMULATOR_PORTS = { auth: PORTS.auth, firestore: PORTS.firestore, functions: PORTS.functions };

/**
 * Forwards loopback `ports` of its own to `targetPorts`, with half of `roundTripMs` added each way.
 * While it is closed those ports refuse connections, so an app that was given them is cut off.
 */
export async function startEmulatorProxy({ targetPorts = EMULATOR_PORTS, roundTripMs = 0 } = {}) {
  const ports = {};
  const sockets = new Set();
  let servers = [];

  async function openPort(name) {
    const server = createServer({ noDelay: true }, (socket) => {
      sockets.add(socket);
      pipeline(
        socket,
        createDelayStream(roundTripMs / 2),
        // Without allowHalfOpen, a target that closes would cut off its delayed response.
        connect({
          port: targetPorts[name],
          host: LOOPBACK_HOST,
          noDelay: true,
          allowHalfOpen: true
        }),
        createDelayStream(roundTripMs / 2),
        socket,
        () => sockets.delete(socket)
      );
    });
    await once(server.listen(ports[name] ?? 0, LOOPBACK_HOST), "listening");
    ports[name] = server.address().port;
    return server;
  }

  async function openPorts() {
    servers = await Promise.all(Object.keys(targetPorts).map(openPort));
  }

  async function closePorts() {
    const closings = servers.splice(0).map((server) => once(server.close(), "close"));
    sockets.forEach((socket) => socket.destroy());
    await Promise.all(closings);
  }

  await openPorts();
  return { ports, openPorts, closePorts };
}

// The next chunk is accepted at once, so the delays of consecutive chunks overlap.
function createDelayStream(delayMs) {
  return new Transform({
    transform(chunk, _encoding, callback) {
      setTimeout(() => this.push(chunk), delayMs);
      callback();
    },
    flush: (callback) => void setTimeout(callback, delayMs)
  });
}
