// The two protocols of networkProxy.js. Each server passes every request to `routeRequest` as
// `{ body, release, deliver, fail }`. `body` is null for a Firestore call other than a commit.
import { Buffer } from "node:buffer";
import http from "node:http";
import http2 from "node:http2";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { setTimeout } from "node:timers";

export const LOOPBACK_HOST = "127.0.0.1";

const GRPC_COMMIT_PATH = "/google.firestore.v1.Firestore/Commit";
const GRPC_UNAVAILABLE_HEADERS = { "content-type": "application/grpc", "grpc-status": 14 };

/** Calls `write` after `delayMs`, unless `target` has closed by then. */
function scheduleWrite(target, delayMs, write) {
  setTimeout(() => target.destroyed || target.closed || write(), delayMs);
}

function relayBody(source, target, delayMs) {
  source.on("data", (chunk) => scheduleWrite(target, delayMs, () => target.write(chunk)));
  source.on("end", () => scheduleWrite(target, delayMs, () => target.end()));
}

/**
 * Returns an HTTP/1.1 proxy for callables, Auth or Firestore's web transport. `delayMs` applies to
 * each direction, and `getDelayMs(request)` overrides it. `onResponse` receives each response's stream.
 */
export function createHttpProxy({ targetPort, routeRequest, getDelayMs, onResponse, ...settings }) {
  return http.createServer({ keepAliveTimeout: 0 }, (request, response) => {
    const { method, url: path, headers } = request;
    const options = { host: LOOPBACK_HOST, port: targetPort, agent: false, method, path, headers };
    const delayMs = getDelayMs?.(request) ?? settings.delayMs;
    const fail = () => void response.destroy();

    function release(body) {
      const upstream = http.request(options, (upstreamResponse) => {
        response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
        relayBody(upstreamResponse.on("error", fail), response, delayMs);
        onResponse?.(upstreamResponse);
      });
      scheduleWrite(upstream.on("error", fail), delayMs, () => upstream.end(body));
    }

    function deliver(body) {
      return new Promise((resolve, reject) => {
        http.request(options, resolve).on("error", reject).end(body);
      }).then(buffer);
    }

    buffer(request).then(
      (body) =>
        routeRequest({ body, fail, release: () => release(body), deliver: () => deliver(body) }),
      fail,
    );
  });
}

function relayGrpcResponse(upstream, stream, delayMs) {
  upstream.on("response", (headers, flags) => {
    const endStream = Boolean(flags & http2.constants.NGHTTP2_FLAG_END_STREAM);
    const options = { endStream, waitForTrailers: !endStream };
    scheduleWrite(stream, delayMs, () => stream.respond(headers, options));
  });
  upstream.on("trailers", (trailers) => {
    stream.once("wantTrailers", () => stream.sendTrailers(trailers));
  });
  upstream.on("error", (error) => stream.destroy(error));
  stream.on("close", () => upstream.close(http2.constants.NGHTTP2_CANCEL));
  relayBody(upstream, stream, delayMs);
}

function routeGrpcStream(stream, headers, { upstreamSession, delayMs, routeRequest }) {
  stream.on("error", () => stream.destroy());

  function fail() {
    scheduleWrite(stream, 0, () => stream.respond(GRPC_UNAVAILABLE_HEADERS, { endStream: true }));
  }

  function release(source) {
    if (upstreamSession.destroyed) return;
    const upstream = upstreamSession.request(headers);
    relayBody(source, upstream, delayMs);
    relayGrpcResponse(upstream, stream, delayMs);
  }

  function routeCommit(body) {
    routeRequest({
      body,
      fail,
      release: () => release(Readable.from([body])),
      deliver: () => buffer(upstreamSession.request(headers).end(body)),
    });
  }

  if (headers[":path"] === GRPC_COMMIT_PATH) {
    const chunks = [];
    stream.on("data", (chunk) => chunks.push(chunk));
    stream.on("end", () => routeCommit(Buffer.concat(chunks)));
  } else {
    routeRequest({ body: null, fail, release: () => release(stream) });
  }
}

/** Returns a gRPC proxy for Firestore. `delayMs` applies to each direction. */
export function createGrpcProxy({ targetPort, delayMs, routeRequest }) {
  return http2.createServer().on("session", (session) => {
    const upstreamSession = http2.connect(`http://${LOOPBACK_HOST}:${targetPort}`);
    function closeSessions() {
      session.destroy();
      upstreamSession.destroy();
    }
    session.on("error", closeSessions).on("close", closeSessions);
    upstreamSession
      .on("error", closeSessions)
      .on("goaway", closeSessions)
      .on("close", closeSessions);
    session.on("stream", (stream, headers) =>
      routeGrpcStream(stream, headers, { upstreamSession, delayMs, routeRequest }),
    );
  });
}
