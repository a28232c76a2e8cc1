import { setLogLevel } from "firebase/firestore";
import { closeClients } from "./clients.js";

// The client SDK's transport. The Admin SDK has its own copy of this package.
jest.mock("@grpc/grpc-js", () =>
  require("./listenInterceptor.js").addListenInterceptor(jest.requireActual("@grpc/grpc-js")),
);
// A factory, so that only the tests that run server code load the Admin SDK.
jest.mock("../../functions/src/shared/firebase.js", () => {
  const serverFirebase = jest.requireActual("../../functions/src/shared/firebase.js");
  require("../../dev/retryClosedTransactions.js").retryClosedTransactions(serverFirebase.firestore);
  return serverFirebase;
});

// The SDK logs each denied request, and tests expect many.
setLogLevel("silent");

afterAll(closeClients);
