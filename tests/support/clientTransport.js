import { createListenInterceptor } from "./listenInterceptor.js";

/** The transport runs outside Jest's sandbox, so its arrays fail `instanceof Array` inside it. */
function copyIntoSandbox(value) {
  if (Array.isArray(value)) return Array.from(value, copyIntoSandbox);
  if (value === null || typeof value !== "object" || Buffer.isBuffer(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, entry]) => [key, copyIntoSandbox(entry)]),
  );
}

function createCopyInterceptor(grpc) {
  const listener = { onReceiveMessage: (message, next) => next(copyIntoSandbox(message)) };
  return (options, nextCall) =>
    new grpc.InterceptingCall(nextCall(options), {
      start: (metadata, sdkListener, next) => next(metadata, listener),
    });
}

/** Returns a copy of `grpc`, the @grpc/grpc-js module, whose Firestore clients have interceptors. */
export function addInterceptors(grpc) {
  const interceptors = [createCopyInterceptor(grpc), createListenInterceptor(grpc)];

  function loadPackageDefinition(definition) {
    const packages = grpc.loadPackageDefinition(definition);
    const services = packages.google.firestore.v1;
    services.Firestore = class extends services.Firestore {
      constructor(address, credentials, options) {
        super(address, credentials, { ...options, interceptors });
      }
    };
    return packages;
  }

  return { ...grpc, loadPackageDefinition };
}
