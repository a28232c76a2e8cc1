import { once } from "node:events";
import { connect, createServer } from "node:net";
import { env } from "node:process";
import { createSecondClient } from "./clients.js";

const HOST = "127.0.0.1";
// A read request holds only document paths, so these field names identify a commit.
const COMMIT_PATTERN = /staffName|revision|closedByName|sortName/;
const RESPONSE_LOSS_DELAY_MS = 200;

/** Starts a TCP proxy to `targetPort` on this machine that adds `roundTripMs` of latency. */
async function startProxy(targetPort, roundTripMs) {
  const sockets = new Set();
  let commitFault = null;

  function forwardChunk(target, chunk) {
    setTimeout(() => target.destroyed || target.write(chunk), roundTripMs / 2);
  }

  const server = createServer({ noDelay: true }, (downstream) => {
    const upstream = connect({ host: HOST, port: targetPort, noDelay: true });
    let isDiscardingResponses = false;

    function closeConnection() {
      for (const socket of [downstream, upstream]) {
        socket.destroy();
        sockets.delete(socket);
      }
    }

    for (const socket of [downstream, upstream]) {
      sockets.add(socket.on("error", closeConnection).on("close", closeConnection));
    }
    upstream.on("data", (chunk) => isDiscardingResponses || forwardChunk(downstream, chunk));
    downstream.on("data", (chunk) => {
      const fault = commitFault && COMMIT_PATTERN.test(chunk.toString("latin1")) && commitFault;
      if (fault) commitFault = null;
      if (fault === "droppedConnection") return closeConnection();
      if (fault === "lostResponse") {
        isDiscardingResponses = true;
        setTimeout(closeConnection, RESPONSE_LOSS_DELAY_MS);
      }
      return forwardChunk(upstream, chunk);
    });
  });
  await once(server.listen(0, HOST), "listening");

  return {
    port: server.address().port,
    /** `fault` is "droppedConnection" (the commit never arrives), "lostResponse" or null. */
    failNextCommit(fault) {
      commitFault = fault;
    },
    stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

/** Returns `{ client, proxy }`: another device of `client`'s user, whose Firestore uses a proxy. */
export async function createProxiedClient(client, { roundTripMs = 0 } = {}) {
  const { ports } = JSON.parse(env.EXPO_PUBLIC_EMULATORS);
  const proxy = await startProxy(ports.firestore, roundTripMs);
  const address = { host: HOST, ports: { ...ports, firestore: proxy.port } };
  return { client: await createSecondClient(client, { address }), proxy };
}
