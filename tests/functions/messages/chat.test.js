import { Buffer } from "node:buffer";
import { saveMessageTemplate } from "../../../data/messages/messages.js";
import { LOST_RESPONSE_PHONE } from "../../../dev/servers/whatsApp/account.js";
import {
  connectChatChannel,
  disconnectChatChannel,
  sendChatNotification,
  syncChatTemplates,
} from "../../../functions/src/messages/operations.js";
import { getCredentialReference } from "../../../functions/src/shared/credentials.js";
import { createTestBusiness } from "../../support/business.js";
import { createChannelCredential, listSentMessages } from "../../support/chatChannel.js";
import { createId } from "../../support/clients.js";
import { readDocument } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";
import { addCustomer, addOrder, cancelStoredOrder } from "../../support/trading.js";

const PHONE = "+6281200000142";

function runAs(client, operation, input = {}) {
  return operation({ uid: client.userId, token: {} }, input);
}

/** The fake leaves templates in review until the first sync. */
async function createConnectedBusiness({ isApproved = true } = {}) {
  const business = await createTestBusiness();
  const credential = createChannelCredential();
  await runAs(business.owner, connectChatChannel, credential);
  if (isApproved) await runAs(business.owner, syncChatTemplates);
  return { business, owner: business.owner, credential };
}

/** Returns the input of a payment reminder for a new order. */
async function createReminder(client, customerFields = { phone: PHONE }) {
  const { orderId } = await addOrder(client, {
    customerId: await addCustomer(client, customerFields),
  });
  return { messageId: createId(), orderId, kind: "reminder" };
}

describe("connecting a channel", () => {
  let business;

  beforeAll(async () => {
    ({ business } = await createConnectedBusiness({ isApproved: false }));
  });

  test("sets hasChatChannel", async () => {
    expect((await readDocument(business.path)).hasChatChannel).toBe(true);
  });

  test("submits each default template for review", async () => {
    const { reviews } = await business.read("settings/chatChannel");

    expect(Object.values(reviews).map(({ status }) => status)).toEqual(Array(4).fill("pending"));
  });

  test("stores the token encrypted", async () => {
    const snapshot = await getCredentialReference(business.id, "whatsApp").get();

    expect(Buffer.concat(Object.values(snapshot.data())).toString()).not.toMatch(/EAA\w{20}/);
  });

  test.each([
    [{ accessToken: "expired" }, "chat/invalid-token"],
    [{ accountId: "999999" }, "chat/unknown-account"],
    [{ phoneNumberId: "999999" }, "chat/unknown-phone-number"],
  ])("rejects %j with %s", async (fields, expectedCode) => {
    const credential = { ...createChannelCredential(), ...fields };

    await expectRejection(runAs(business.owner, connectChatChannel, credential), expectedCode);
  });

  test.each(Object.entries({ connectChatChannel, disconnectChatChannel, syncChatTemplates }))(
    "a cashier cannot call %s",
    async (_, callable) => {
      const cashier = await business.addStaff("cashier");

      await expectRejection(runAs(cashier, callable, createChannelCredential()), "access/role");
    },
  );
});

test("disconnecting erases the token and clears hasChatChannel", async () => {
  const { business, owner } = await createConnectedBusiness();

  await runAs(owner, disconnectChatChannel);

  expect(await business.list("credentials")).toEqual([]);
  expect((await readDocument(business.path)).hasChatChannel).toBe(false);
});

test("a template that the API rejects is marked rejected, and the others stay approved", async () => {
  const { business, owner } = await createConnectedBusiness();
  await saveMessageTemplate(owner, { kind: "ready", template: "{nama}, cucian siap." });

  await runAs(owner, syncChatTemplates);

  expect((await business.read("settings/chatChannel")).reviews).toMatchObject({
    ready: { status: "rejected" },
    received: { status: "approved" },
  });
});

describe("sendChatNotification", () => {
  test("composes the owner's template from stored records", async () => {
    const { business, owner, credential } = await createConnectedBusiness();
    await saveMessageTemplate(owner, {
      kind: "reminder",
      template: "Hai {nama}, sisa tagihan Anda masih {sisa}.",
    });
    await runAs(owner, syncChatTemplates);
    await runAs(owner, syncChatTemplates);
    const reminder = await createReminder(owner, { name: "<b>Ani & {sisa} 🌸", phone: PHONE });

    await runAs(await business.addStaff("operator"), sendChatNotification, {
      ...reminder,
      phone: "+6281299999999",
      text: "Promo",
    });

    expect(await listSentMessages(credential)).toEqual([
      { to: PHONE, text: "Hai <b>Ani & {sisa} 🌸, sisa tagihan Anda masih Rp24.500." },
    ]);
  });

  test("a default template carries the address of the web receipt", async () => {
    const { business, owner, credential } = await createConnectedBusiness();
    const reminder = await createReminder(owner);
    const { id, receiptToken } = await business.read(`orders/${reminder.orderId}`);

    await runAs(owner, sendChatNotification, reminder);

    const [{ text }] = await listSentMessages(credential);
    expect(text).toContain(
      `Lihat nota: ${owner.webBaseUrl}/n/${business.id}/${id}/${receiptToken}\n`,
    );
  });

  test("submits a template for review when it was never submitted", async () => {
    const { business, owner } = await createConnectedBusiness();
    const template = "Buka {tautan} untuk melihat nota.";
    await business.seed("settings/messages", { reminder: template });

    await expectRejection(
      runAs(owner, sendChatNotification, await createReminder(owner)),
      "chat/template-not-approved",
    );

    expect((await business.read("settings/chatChannel")).reviews.reminder).toEqual({
      template,
      status: "pending",
    });
  });

  test("sends a repeated messageId once", async () => {
    const { owner, credential } = await createConnectedBusiness();
    const reminder = await createReminder(owner);
    const sendReminder = () => runAs(owner, sendChatNotification, reminder);

    await Promise.allSettled([sendReminder(), sendReminder()]);
    await sendReminder();

    expect(await listSentMessages(credential)).toHaveLength(1);
  });

  test("does not resend after the API's response is lost", async () => {
    const { owner, credential } = await createConnectedBusiness();
    const reminder = await createReminder(owner, { phone: LOST_RESPONSE_PHONE });

    await expectRejection(runAs(owner, sendChatNotification, reminder), "chat/unconfirmed");
    await expectRejection(runAs(owner, sendChatNotification, reminder), "chat/unconfirmed");

    expect(await listSentMessages(credential)).toHaveLength(1);
  });

  test("sends a rejected message on a retry after its template is approved", async () => {
    const { owner, credential } = await createConnectedBusiness({ isApproved: false });
    const reminder = await createReminder(owner);
    await expectRejection(
      runAs(owner, sendChatNotification, reminder),
      "chat/template-not-approved",
    );

    await runAs(owner, syncChatTemplates);
    await runAs(owner, sendChatNotification, reminder);

    expect(await listSentMessages(credential)).toHaveLength(1);
  });
});

describe("sendChatNotification rejects", () => {
  let business;
  let owner;
  let otherOwner;
  let otherBusinessReminder;

  beforeAll(async () => {
    ({ business, owner } = await createConnectedBusiness());
    otherOwner = (await createTestBusiness()).owner;
    otherBusinessReminder = await createReminder(otherOwner);
  });

  test("a customer without a phone", async () => {
    const reminder = await createReminder(owner, {});

    await expectRejection(runAs(owner, sendChatNotification, reminder), "chat/no-phone");
  });

  test("a cancelled order", async () => {
    const reminder = await createReminder(owner);
    await cancelStoredOrder(owner, reminder.orderId);

    await expectRejection(runAs(owner, sendChatNotification, reminder), "order/cancelled");
  });

  test("another business's order", async () => {
    const request = runAs(owner, sendChatNotification, otherBusinessReminder);

    await expectRejection(request, "order/not-found");
  });

  test("a business without a channel", async () => {
    const request = runAs(otherOwner, sendChatNotification, otherBusinessReminder);

    await expectRejection(request, "chat/not-connected");
  });

  test("a driver", async () => {
    const driver = await business.addStaff("driver");

    await expectRejection(
      runAs(driver, sendChatNotification, await createReminder(owner, {})),
      "access/role",
    );
  });
});
