import { FieldValue } from "firebase-admin/firestore";
import { DomainError } from "../../../domain/DomainError.js";
import { chatNotificationSchema } from "../../../domain/messages/chatChannel.js";
import { createMessageValues } from "../../../domain/messages/message.js";
import { assertNotCancelled } from "../../../domain/orders/orderStatus.js";
import { toRecord } from "../../../domain/record.js";
import { OPERATOR_ROLES } from "../../../domain/roles.js";
import { formatReceiptUrl } from "../../../domain/web/links.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { webBaseUrl } from "../web/parameters.js";
import { readTemplates, requireChannelCredential, updateTemplateReviews } from "./channel.js";
import { sendTemplateMessage } from "./cloudTemplates.js";

/** The recipient and the text come from stored records, so a client can choose neither. */
async function composeMessage(businessId, { orderId, kind }) {
  const businessReference = getBusinessReference(businessId);
  const order = toRecord(await businessReference.collection("orders").doc(orderId).get());
  if (!order) throw new DomainError("order/not-found", `orderId ${orderId} does not exist`);
  assertNotCancelled(order);
  if (!order.customerPhone) {
    throw new DomainError("chat/no-phone", `customerPhone of order ${order.code} is null`);
  }

  const branchReference = businessReference.collection("branches").doc(order.branchId);
  const [snapshots, templates] = await Promise.all([
    firestore.getAll(businessReference, branchReference),
    readTemplates(businessId),
  ]);
  const [business, branch] = snapshots.map(toRecord);
  const receiptUrl = formatReceiptUrl(webBaseUrl.value(), businessId, order);
  const values = createMessageValues({ business, branch, order, receiptUrl });
  return { phone: order.customerPhone, kind, template: templates[kind], values };
}

/** Creates the message's record and returns null, or returns the record of an earlier attempt. */
function claimMessage(reference, fields) {
  return firestore.runTransaction(async (transaction) => {
    const earlierAttempt = toRecord(await transaction.get(reference));
    if (!earlierAttempt) {
      const createdAt = FieldValue.serverTimestamp();
      transaction.create(reference, { ...fields, providerMessageId: null, createdAt });
    }
    return earlierAttempt;
  });
}

function createUnconfirmedError(messageId) {
  return new DomainError(
    "chat/unconfirmed",
    `the Cloud API did not confirm messageId ${messageId}`,
  );
}

/** Sends at most once for each `messageId`, because the Cloud API has no idempotency key. */
export const sendChatNotification = defineOperation(
  { schema: chatNotificationSchema, roles: OPERATOR_ROLES },
  async ({ messageId, orderId, kind }, { staff: { id: staffId, businessId } }) => {
    const credential = await requireChannelCredential(businessId);
    const message = await composeMessage(businessId, { orderId, kind });

    const reference = getBusinessReference(businessId).collection("chatMessages").doc(messageId);
    const earlierAttempt = await claimMessage(reference, { orderId, kind, staffId });
    if (earlierAttempt?.providerMessageId) return;
    if (earlierAttempt) throw createUnconfirmedError(messageId);

    let providerMessageId;
    try {
      providerMessageId = await sendTemplateMessage(credential, message);
    } catch (error) {
      if (error.code === "chat/unreachable") throw createUnconfirmedError(messageId);
      // A rejected message was not sent, so a retry may send it.
      await reference.delete();
      // A release can change a template without its owner knowing that it needs a new review.
      if (error.code === "chat/template-not-approved")
        await updateTemplateReviews(businessId, credential);
      throw error;
    }
    await reference.update({ providerMessageId });
  },
);
