// The merchant's API. The /api prefix stands for the separate host of Midtrans's /v2 endpoints.
import { randomUUID } from "node:crypto";
import { z } from "zod";
import { sumBy } from "../../../domain/collections.js";
import {
  canChangeStatus,
  changeStatus,
  hasOpenTransaction,
  sendNotification,
} from "./transactions.js";

const durationSchema = z.object({
  duration: z.int().positive(),
  unit: z.string().regex(/^(minute|hour|day)s?$/),
});
const snapRequestSchema = z
  .object({
    transaction_details: z.object({
      order_id: z.string().regex(/^[\w~.-]{1,50}$/),
      gross_amount: z.int().positive(),
    }),
    item_details: z.array(
      z.object({
        name: z.string().regex(/^[^|]{1,50}$/),
        price: z.int(),
        quantity: z.int().min(1),
      }),
    ),
    expiry: durationSchema.extend({
      start_time: z.string().regex(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d \+0700$/),
    }),
    page_expiry: durationSchema,
    credit_card: z.object({ secure: z.boolean() }).optional(),
    callbacks: z.object({ finish: z.string().max(255) }),
    // The fake can listen on the local network, so it posts only to the loopback address.
    notificationUrl: z.url({ hostname: /^127\.0\.0\.1$/ }),
  })
  .refine(
    ({ transaction_details, item_details }) =>
      transaction_details.gross_amount ===
      sumBy(item_details, ({ price, quantity }) => price * quantity),
    "transaction_details.gross_amount is not equal to the sum of item_details",
  );

function createSnapError(status, message) {
  return { status, json: { error_messages: [message] } };
}

function createApiError(statusCode, message) {
  return { json: { status_code: String(statusCode), status_message: message } };
}

function parseBasicAuthorization(authorization) {
  const [scheme, encoded = ""] = authorization.split(" ");
  const [username, password] = Buffer.from(encoded, "base64").toString().split(":");
  return scheme === "Basic" && password === "" ? username : "";
}

/** Authenticates a request and applies its key's fault, then adds `serverKey` to it. */
function requireServerKey(handler, parseAuthorization = parseBasicAuthorization) {
  return (gateway, request) => {
    const serverKey = parseAuthorization(request.headers.authorization ?? "");
    const fault = gateway.faultsByServerKey.get(serverKey);
    if (fault === "unresponsive") return null;
    if (fault === "unavailable") return { status: 503, page: "Service Unavailable" };
    if (fault === "revoked" || !serverKey.startsWith("SB-Mid-server-")) {
      return { status: 401, ...createApiError(401, "Unknown Merchant server_key/id") };
    }
    return handler(gateway, { ...request, serverKey });
  };
}

function findStartedOrder(gateway, serverKey, orderId) {
  return [...gateway.ordersByToken.values()].find(
    (order) => order.serverKey === serverKey && order.orderId === orderId && order.transaction,
  );
}

/** `id` is a transaction_id, or the order_id of a transaction whose method accepts one. */
function findAddressedOrder(gateway, serverKey, id) {
  return [...gateway.ordersByToken.values()]
    .filter((order) => order.serverKey === serverKey && order.transaction)
    .find(
      ({ orderId, transaction }) =>
        transaction.transaction_id === id ||
        (orderId === id && transaction.payment_type !== "dana"),
    );
}

/** Answers HTTP 500 while the request's key has `fault`. */
function injectFault(fault, handler) {
  return (gateway, request) =>
    gateway.faultsByServerKey.get(request.serverKey) === fault
      ? createSnapError(500, "Internal server error")
      : handler(gateway, request);
}

function createOrder(gateway, { serverKey, headers, body }) {
  const notificationUrl = headers["x-override-notification"];
  const { error } = snapRequestSchema.safeParse({ ...body, notificationUrl });
  if (error) return createSnapError(400, z.prettifyError(error));
  const { order_id: orderId, gross_amount: grossAmount } = body.transaction_details;
  if (findStartedOrder(gateway, serverKey, orderId)) {
    return createSnapError(400, "transaction_details.order_id has already been taken");
  }

  const token = randomUUID();
  gateway.ordersByToken.set(token, {
    serverKey,
    orderId,
    grossAmount,
    items: body.item_details,
    finishUrl: body.callbacks.finish,
    notificationUrl,
    isCardSecure: body.credit_card?.secure === true,
    isTokenCancelled: false,
    transaction: null,
  });
  return {
    status: 201,
    json: { token, redirect_url: `${gateway.publicUrl}/snap/v4/redirection/${token}` },
  };
}

function cancelToken(gateway, { serverKey, params }) {
  const order = gateway.ordersByToken.get(params.token);
  if (order?.serverKey !== serverKey) return createSnapError(404, "token not found");
  if (order.isTokenCancelled) return createSnapError(400, "token already canceled");
  if (hasOpenTransaction(order)) return createSnapError(400, "Transaction is on progress");
  order.isTokenCancelled = true;
  return { json: { canceled_at: new Date().toISOString() } };
}

function getStatus(gateway, { serverKey, params }) {
  const order = findAddressedOrder(gateway, serverKey, params.id);
  return order ? { json: order.transaction } : createApiError(404, "Transaction doesn't exist.");
}

function endTransaction(gateway, { serverKey, params: { id, status } }) {
  const order = findAddressedOrder(gateway, serverKey, id);
  if (!order) return createApiError(404, "Transaction doesn't exist.");
  if (!canChangeStatus(order, status)) {
    return createApiError(412, "Merchant cannot modify the status of the transaction");
  }
  changeStatus(order, { status });
  // Midtrans notifies independently of its response.
  sendNotification(order);
  return { json: order.transaction };
}

export const apiRoutes = [
  [/^POST \/snap\/v1\/transactions$/, requireServerKey(createOrder)],
  [
    /^POST \/snap\/v1\/transactions\/(?<token>[^/]+)\/cancel$/,
    requireServerKey(injectFault("token-cancel-error", cancelToken), (bareKey) => bareKey),
  ],
  [/^GET \/api\/v2\/(?<id>[^/]+)\/status$/, requireServerKey(getStatus)],
  [
    /^POST \/api\/v2\/(?<id>[^/]+)\/(?<status>cancel|expire)$/,
    requireServerKey(injectFault("transaction-end-error", endTransaction)),
  ],
];
