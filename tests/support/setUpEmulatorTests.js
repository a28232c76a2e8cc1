import { setLogLevel } from "firebase/firestore";
import { closeClients } from "./clients.js";

// The client SDK's transport.
jest.mock("@grpc/grpc-js", () =>
  require("./clientTransport.js").addInterceptors(globalThis.transportModules.grpc),
);
jest.mock("@grpc/proto-loader", () => globalThis.transportModules.protoLoader);
// The Admin SDK's transport, which has its own copies of those two packages.
jest.mock("google-gax", () => globalThis.transportModules.getGax());
// A factory, so that only the tests that run server code load the Admin SDK.
jest.mock("../../functions/src/shared/firebase.js", () => {
  const serverFirebase = jest.requireActual("../../functions/src/shared/firebase.js");
  require("../../dev/retryClosedTransactions.js").retryClosedTransactions(serverFirebase.firestore);
  return serverFirebase;
});
// The Functions emulator serves only its own project.
jest.mock("../../data/callOperation.js", () =>
  process.env.GCLOUD_PROJECT === require("../../dev/emulatorConfig.js").EMULATOR_PROJECT_ID
    ? jest.requireActual("../../data/callOperation.js")
    : require("./callOperationInProcess.js"),
);

// The SDK logs each denied request, and tests expect many.
setLogLevel("silent");
// The SDKs capture a stack for each request, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;

afterAll(closeClients);
