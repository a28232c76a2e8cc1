import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { setLogLevel } from "firebase/firestore";
import { closeClients } from "./clients.js";

// The SDK logs each denied request, and tests expect many.
setLogLevel("silent");

// Loading a test file blocks for longer than the emulators keep an idle socket open. A full turn of
// the event loop lets `fetch` discard the closed sockets of the previous file.
beforeAll(async () => {
  await yieldToEventLoop();
  await yieldToEventLoop();
});

afterAll(closeClients);
