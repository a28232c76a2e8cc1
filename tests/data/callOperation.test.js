import { once } from "node:events";
import { createServer } from "node:http";
import { env } from "node:process";
import { createErrorReporter } from "../../data/account/createErrorReporter.js";
import { callOperation } from "../../data/callOperation.js";
import { createTestFirebase } from "../support/clients.js";

// This project otherwise runs operations in-process.
jest.unmock("../../data/callOperation.js");

let server;

/** Returns a client whose callables are served by `handleRequest(request, response)`. */
async function createServedClient(handleRequest) {
  const { host, ports } = JSON.parse(env.EXPO_PUBLIC_EMULATORS);
  server = createServer(handleRequest).listen(0, host);
  await once(server, "listening");
  const address = { host, ports: { ...ports, functions: server.address().port } };
  return createTestFirebase({ address });
}

function createResponder(status, body) {
  return (_, response) => response.writeHead(status).end(JSON.stringify(body));
}

function captureError(client) {
  return callOperation(client, "orders", "createOrder").catch((error) => error);
}

afterEach(() => {
  jest.useRealTimers();
  server.close();
  server.closeAllConnections();
});

test.each([
  [500, { error: { status: "INTERNAL", message: "operation createOrder failed" } }],
  [503, "Service Unavailable"],
  [429, "Rate exceeded"],
])("HTTP %i is a server fault with an unknown outcome", async (status, body) => {
  const client = await createServedClient(createResponder(status, body));

  expect(await captureError(client)).toMatchObject({
    code: "server/fault",
    mayHaveCommitted: true,
  });
});

test("a dropped connection is a network failure with an unknown outcome", async () => {
  const client = await createServedClient((request) => request.socket.destroy());

  expect(await captureError(client)).toMatchObject({
    code: "network/unreachable",
    mayHaveCommitted: true,
  });
});

test("a call times out after 30 seconds with an unknown outcome", async () => {
  const client = await createServedClient(() => jest.advanceTimersByTime(30_000));
  jest.useFakeTimers({ advanceTimers: true });

  expect(await captureError(client)).toMatchObject({
    code: "network/unreachable",
    mayHaveCommitted: true,
  });
}, 30_000);

test("a rejected sign-in has a known outcome", async () => {
  const client = await createServedClient(
    createResponder(401, { error: { status: "UNAUTHENTICATED" } }),
  );

  const { code, mayHaveCommitted } = await captureError(client);

  expect([code, mayHaveCommitted]).toEqual(["functions/unauthenticated", undefined]);
});

describe("the error reporter", () => {
  async function createServedReporter(handleRequest) {
    const { functions } = await createServedClient(handleRequest);
    return createErrorReporter({ functions, auth: { currentUser: { uid: "sari" } } }, "2.0.0");
  }

  test("sends a repeated report once", async () => {
    const handleRequest = jest.fn(createResponder(200, { result: null }));
    const reporter = await createServedReporter(handleRequest);

    await reporter.sendReport({ source: "row" });
    await reporter.sendReport({ source: "row" });

    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  test("does not reject when the server fails", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    const reporter = await createServedReporter(createResponder(500, {}));

    await expect(reporter.sendReport({ source: "row" })).resolves.toBeUndefined();
  });
});
