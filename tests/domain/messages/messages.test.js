import { chatChannelSchema, getReviewStatus } from "../../../domain/messages/chatChannel.js";
import {
  createMessageValues,
  DEFAULT_TEMPLATES,
  listMessageKinds,
  messageTemplateSchema,
  PLACEHOLDER_NAMES,
} from "../../../domain/messages/message.js";
import { fillTemplate } from "../../../domain/text.js";
import { createLine, createOrderRecords, RECEIPT_URL } from "../../support/orderRecords.js";

function composeMessage(template, orderFields) {
  return fillTemplate(template, createMessageValues(createOrderRecords(orderFields)));
}

function getIssueCode(schema, input) {
  return schema.safeParse(input).error.issues[0].message;
}

describe("message text", () => {
  test("deducts redeemed points from the total and the balance", () => {
    expect(
      composeMessage(DEFAULT_TEMPLATES.received, { pointsRedeemed: 2000 }).split("\n"),
    ).toEqual([
      "Halo Rina Wulandari, cucian Anda sudah diterima di Melati Laundry.",
      "",
      "Nota: TBT-0412",
      "Layanan: Kiloan 3,5 kg",
      "Total: Rp22.500",
      "Pembayaran: Sisa tagihan Rp22.500",
      "Estimasi siap: Min, 10 Jan · 14.00",
      "",
      "Pantau cucian dan lihat nota Anda di sini:",
      RECEIPT_URL,
      "",
      "Terima kasih!",
    ]);
  });

  test("says that a paid order is settled", () => {
    expect(composeMessage("{pembayaran}", { paidIdr: 24500 })).toBe("Lunas");
  });

  test("keeps a placeholder and a replacement pattern in a name as text", () => {
    expect(composeMessage("Halo {nama}", { customerName: "{total} $& <b>🌸" })).toBe(
      "Halo {total} $& <b>🌸",
    );
  });

  test("shortens a long list of lines", () => {
    const lines = Array(8).fill(createLine(3));

    expect(composeMessage("{layanan}", { lines })).toMatch(/^(Kiloan 3 kg, ){5}dan 3 lainnya$/);
  });

  test("has a value for each placeholder that the editor offers", () => {
    expect(Object.keys(createMessageValues(createOrderRecords()))).toEqual(PLACEHOLDER_NAMES);
  });
});

describe("message kinds", () => {
  const now = new Date("2027-01-12T00:00:00Z");
  const createReadyFields = (date) => ({
    status: "ready",
    paidIdr: 24500,
    timeline: { ready: { at: new Date(date) } },
  });

  test.each([
    ["unpaid", {}, ["received", "reminder"]],
    ["ready for a day", createReadyFields("2027-01-11"), ["ready", "uncollected", "received"]],
    ["ready for 3 days", createReadyFields("2027-01-09"), ["uncollected", "ready", "received"]],
    ["delivered unpaid", { status: "delivered" }, ["reminder", "received"]],
    ["cancelled", { status: "cancelled" }, []],
  ])("of an order that is %s", (_, orderFields, expectedKinds) => {
    expect(listMessageKinds(createOrderRecords(orderFields).order, now)).toEqual(expectedKinds);
  });
});

describe("template input", () => {
  test("normalizes the case, spaces and doubled braces of placeholders", () => {
    expect(messageTemplateSchema.parse({ template: " Halo { Nama }, {{kode}}. " })).toEqual({
      template: "Halo {nama}, {kode}.",
    });
  });

  test.each([
    ["Halo {name}", "message/unknown-placeholder"],
    ["Halo {nama", "message/unknown-placeholder"],
    ["Halo {nama pelanggan}", "message/unknown-placeholder"],
    ["  ", "field/required"],
  ])("rejects %j with %s", (template, expectedCode) => {
    expect(getIssueCode(messageTemplateSchema, { template })).toBe(expectedCode);
  });
});

describe("chat channel", () => {
  const credential = { accountId: "100001", phoneNumberId: "200001", accessToken: "EAAabc" };

  test("cleans pasted values", () => {
    const input = { ...credential, accountId: " 100 001", accessToken: "Bearer EAA\nabc " };

    expect(chatChannelSchema.parse(input)).toEqual(credential);
  });

  test.each(["081200000142", "+6281200000142", "200001/messages"])(
    "rejects the phone number id %s",
    (phoneNumberId) => {
      expect(getIssueCode(chatChannelSchema, { ...credential, phoneNumberId })).toBe(
        "chat/invalid-id",
      );
    },
  );

  test("an approval does not cover an edited template", () => {
    const channel = { reviews: { ready: { template: "Siap.", status: "approved" } } };

    expect(getReviewStatus(channel, "ready", "Sudah siap.")).toBe("unsubmitted");
  });
});
