// A fake of the WhatsApp Cloud API. Each token that starts with "EAA" has its own account, with
// the ids in whatsApp/account.js.
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { createAccount, createApiError } from "./whatsApp/account.js";

async function routeRequest(accountsByToken, request) {
  const token = request.headers.authorization?.replace("Bearer ", "");
  if (!token?.startsWith("EAA")) return createApiError(190, `Malformed access token ${token}`);
  if (!accountsByToken.has(token)) accountsByToken.set(token, createAccount());

  const [path, queryText] = request.url.split("?");
  const handler = accountsByToken.get(token)[`${request.method} ${path}`];
  if (!handler) return createApiError(100, `Unsupported ${request.method} request to ${path}`);
  const query = Object.fromEntries(new URLSearchParams(queryText));
  return handler(request.method === "POST" ? await json(request) : query);
}

/** Only Cloud Functions call this server, so it always binds to the loopback address. */
export async function startServer() {
  const accountsByToken = new Map();
  const server = createServer(async (request, response) => {
    const body = await routeRequest(accountsByToken, request).catch((error) =>
      createApiError(100, error.message),
    );
    if (body === null) {
      response.destroy();
      return;
    }
    const headers = { "Content-Type": "application/json", Connection: "close" };
    response.writeHead(body.error ? 400 : 200, headers).end(JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    environment: { WHATSAPP_API_BASE_URL: `http://127.0.0.1:${server.address().port}` },
    stop: () => once(server.close(), "close"),
  };
}
