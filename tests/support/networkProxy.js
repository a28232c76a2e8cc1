// Stands between one device and the emulators. A save request is a Firestore commit or a callable.
import { once } from "node:events";
import { env } from "node:process";
import { createSecondClient } from "./clients.js";
import { createGrpcProxy, createHttpProxy, LOOPBACK_HOST } from "./proxyServers.js";

const ANY_BODY_PATTERN = /(?:)/;
const FAULT_HANDLERS = {
  droppedRequest: (request) => request.fail(),
  lostResponse: (request) => request.deliver().then(request.fail, request.fail),
};

/**
 * Starts a proxy that adds `roundTripMs` to each request to Firestore, a callable or Auth. Opening
 * a connection costs nothing. Pass its `address` to createTestFirebase or createSecondClient.
 * `targetPorts` replaces an emulator with another server on the loopback address.
 */
export async function startNetworkProxy({ roundTripMs = 0, targetPorts } = {}) {
  const ports = { ...JSON.parse(env.EXPO_PUBLIC_EMULATORS).ports, ...targetPorts };
  const servers = [];
  const sockets = new Set();
  let interceptor = null;
  let isOnline = true;

  function forwardRequest(request) {
    if (isOnline) request.release();
    else request.fail();
  }

  function interceptRequest(request) {
    if (!isOnline || !request.body || !interceptor?.pattern.test(request.body.toString("latin1"))) {
      forwardRequest(request);
      return;
    }
    const { handleRequest } = interceptor;
    interceptor = null;
    handleRequest(request);
  }

  async function startServer(createProxy, targetPort, routeRequest) {
    const server = createProxy({ targetPort, delayMs: roundTripMs / 2, routeRequest });
    server.on("connection", (socket) => {
      sockets.add(socket.on("close", () => sockets.delete(socket)));
    });
    servers.push(server);
    await once(server.listen(0, LOOPBACK_HOST), "listening");
    return server.address().port;
  }

  const proxyPorts = {
    auth: await startServer(createHttpProxy, ports.auth, forwardRequest),
    functions: await startServer(createHttpProxy, ports.functions, interceptRequest),
    firestore: await startServer(createGrpcProxy, ports.firestore, interceptRequest),
  };

  return {
    address: { host: LOOPBACK_HOST, ports: { ...ports, ...proxyPorts } },

    /**
     * Fails the next save request whose body matches `pattern` with a network error. `fault` is
     * "droppedRequest" (the server never sees it) or "lostResponse" (the server has handled it).
     */
    failNextSave(fault, pattern = ANY_BODY_PATTERN) {
      interceptor = { pattern, handleRequest: FAULT_HANDLERS[fault] };
    },

    /**
     * Holds the next save request whose body matches `pattern`, and resolves with its controls.
     * `fail()` gives the device a network error. `deliver()` sends the request, also after `fail()`,
     * withholds the response, and resolves once the server has answered. `release()` forwards both.
     */
    holdNextSave(pattern = ANY_BODY_PATTERN) {
      return new Promise((resolve) => {
        interceptor = { pattern, handleRequest: resolve };
      });
    },

    /** Cancels a failNextSave or holdNextSave that no request has matched. */
    clearFault() {
      interceptor = null;
    },

    /** While `value` is false, each new request fails. Open listeners keep running. */
    setOnline(value) {
      isOnline = value;
    },

    stop() {
      servers.forEach((server) => server.close());
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

/** Returns `{ client, proxy }`: another device of `client`'s user, behind its own proxy. */
export async function createProxiedClient(client, options) {
  const proxy = await startNetworkProxy(options);
  return { client: await createSecondClient(client, { address: proxy.address }), proxy };
}
