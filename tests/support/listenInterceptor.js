// Corrects three faults of the Firestore emulator's Listen stream, which docs/development.md lists.
// Imported, so that fake timers do not replace them.
import { clearTimeout, setTimeout } from "node:timers";

const IDLE_TIMEOUT_MS = 4000;
const CORRUPT_FRAME_PATTERN = /^Received message larger than max/;
const NANOS_PER_SECOND = 1_000_000_000n;

// Shared by all streams, because the SDK's cache outlives a stream.
const missingDocumentNames = new Set();
let latestTimeNanos = 0n;

/** Makes a document that was reported missing newer than that report, so that the SDK accepts it. */
function correctUpdateTime({ targetChange, documentDelete, documentChange }) {
  const time = (targetChange ?? documentDelete)?.readTime ?? documentChange?.document.updateTime;
  if (time) {
    const timeNanos = BigInt(time.seconds) * NANOS_PER_SECOND + BigInt(time.nanos);
    if (timeNanos > latestTimeNanos) latestTimeNanos = timeNanos;
  }
  if (documentDelete) missingDocumentNames.add(documentDelete.document);
  if (missingDocumentNames.has(documentChange?.document.name)) {
    latestTimeNanos += 1n;
    documentChange.document.updateTime = {
      seconds: String(latestTimeNanos / NANOS_PER_SECOND),
      nanos: Number(latestTimeNanos % NANOS_PER_SECOND),
    };
  }
}

/** Returns the hooks of one stream. The SDK reopens a stream that ends as UNAVAILABLE at once. */
function createRequester(grpc) {
  const targetIds = new Set();
  let sdkListener;
  let idleTimeout;
  let hasResponse = false;
  let isClosed = false;

  function closeStream(status) {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(idleTimeout);
    sdkListener.onReceiveStatus(status);
  }

  function restartStream(details) {
    closeStream({ code: grpc.status.UNAVAILABLE, details, metadata: new grpc.Metadata() });
  }

  // A missed write leaves no trace, so an idle stream reads its targets again. Before the first
  // response, the SDK would treat a restart as being offline.
  function resetIdleTimeout() {
    clearTimeout(idleTimeout);
    if (!hasResponse || targetIds.size === 0) return;
    idleTimeout = setTimeout(restartStream, IDLE_TIMEOUT_MS, `idle for ${IDLE_TIMEOUT_MS} ms`);
  }

  function onReceiveMessage(response, next) {
    if (isClosed) return;
    hasResponse = true;
    if (response.targetChange?.cause) {
      response.targetChange.targetIds.forEach((targetId) => targetIds.delete(targetId));
    }
    resetIdleTimeout();
    correctUpdateTime(response);
    next(response);
  }

  function onReceiveStatus(status) {
    if (CORRUPT_FRAME_PATTERN.test(status.details)) restartStream(status.details);
    else closeStream(status);
  }

  return {
    start(metadata, listener, next) {
      sdkListener = listener;
      next(metadata, { onReceiveMessage, onReceiveStatus });
    },
    sendMessage(request, next) {
      if (request.addTarget) targetIds.add(request.addTarget.targetId);
      else targetIds.delete(request.removeTarget);
      resetIdleTimeout();
      next(request);
    },
    halfClose(next) {
      targetIds.clear();
      resetIdleTimeout();
      next();
    },
  };
}

/** `grpc` is the @grpc/grpc-js module. */
export function createListenInterceptor(grpc) {
  return (options, nextCall) => {
    const isListen = options.method_definition.path.endsWith("/Listen");
    return new grpc.InterceptingCall(
      nextCall(options),
      isListen ? createRequester(grpc) : undefined,
    );
  };
}
