// A fake of Midtrans Snap. It accepts every server key that starts with "SB-Mid-server-".
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { apiRoutes } from "./paymentGateway/apiRoutes.js";
import { simulatorRoutes } from "./paymentGateway/simulatorRoutes.js";

// A route is `[pattern, handler]`. `handler(gateway, { params, headers, body })` returns
// `{ status?, json }` or `{ status?, page }`, or null to leave the request unanswered.
const ROUTES = [...apiRoutes, ...simulatorRoutes];

function parseBody(contentType, bodyText) {
  if (contentType === "application/json" && bodyText) return JSON.parse(bodyText);
  return Object.fromEntries(new URLSearchParams(bodyText));
}

async function routeRequest(gateway, request) {
  const { method, url, headers } = request;
  const requestLine = `${method} ${url}`;
  const [pattern, handler] = ROUTES.find(([candidate]) => candidate.test(requestLine)) ?? [];
  if (!handler) return { status: 404, json: { error_messages: [`No route for ${requestLine}`] } };
  const body = parseBody(headers["content-type"], await text(request));
  return handler(gateway, { params: pattern.exec(requestLine).groups, headers, body });
}

async function handleRequest(gateway, request, response) {
  const result = await routeRequest(gateway, request).catch((error) => ({
    status: 500,
    json: { error_messages: [error.message] },
  }));
  if (!result) return;
  const { status = 200, json, page } = result;
  const contentType = page ? "text/html; charset=utf-8" : "application/json";
  response.writeHead(status, { "Content-Type": contentType, Connection: "close" });
  response.end(page ? String(page) : JSON.stringify(json));
}

export async function startServer({ bindHost, publicHost }) {
  const server = createServer().listen(0, bindHost);
  await once(server, "listening");
  const { port } = server.address();
  const gateway = {
    publicUrl: `http://${publicHost}:${port}`,
    ordersByToken: new Map(),
    faultsByServerKey: new Map(),
  };
  server.on("request", (request, response) => handleRequest(gateway, request, response));

  return {
    environment: {
      MIDTRANS_MODE: "sandbox",
      MIDTRANS_SNAP_BASE_URL: `http://127.0.0.1:${port}`,
      MIDTRANS_API_BASE_URL: `http://127.0.0.1:${port}/api`,
      MIDTRANS_TIMEOUT_MS: "10000",
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
