import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { LOOPBACK_HOST, PORTS } from "../devSettings.js";

const EMULATOR_NAMES = ["auth", "firestore", "functions"];

/**
 * Forwards loopback `ports` of its own to the emulators. While it is closed those ports refuse
 * connections, so an app that was given them is really cut off.
 */
export async function startEmulatorProxy() {
  const ports = {};
  const sockets = new Set();
  let servers = [];

  async function openPort(name) {
    const server = createServer((socket) => {
      sockets.add(socket);
      pipeline(socket, connect(PORTS[name], LOOPBACK_HOST), socket, () => sockets.delete(socket));
    });
    await once(server.listen(ports[name] ?? 0, LOOPBACK_HOST), "listening");
    ports[name] = server.address().port;
    return server;
  }

  async function openPorts() {
    servers = await Promise.all(EMULATOR_NAMES.map(openPort));
  }

  async function closePorts() {
    const closings = servers.splice(0).map((server) => once(server.close(), "close"));
    sockets.forEach((socket) => socket.destroy());
    await Promise.all(closings);
  }

  await openPorts();
  return { ports, openPorts, closePorts };
}
