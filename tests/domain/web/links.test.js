import { parseOrderLink } from "../../../domain/orders/orderCode.js";
import { createBagLabel, createOrderReceipt } from "../../../domain/receipts/orderReceipt.js";
import { DEFAULT_RECEIPT_SETTINGS } from "../../../domain/receipts/settings.js";
import { createOrderRecords, RECEIPT_URL } from "../../support/orderRecords.js";

test("each order gets its own token of 128 bits", () => {
  const { receiptToken } = createOrderRecords().order;

  expect(receiptToken).toMatch(/^[0-9a-f]{32}$/);
  expect(createOrderRecords().order.receiptToken).not.toBe(receiptToken);
});

test.each([
  [RECEIPT_URL, "Zx81kQ0aPLm3Tt7YcV2b"],
  ["lipat://orders/Zx81kQ0aPLm3Tt7YcV2b", "Zx81kQ0aPLm3Tt7YcV2b"],
  ["https://example.com/n/menu/today/1", null],
])("the scanner reads %s as the order id %s", (text, expectedOrderId) => {
  expect(parseOrderLink(text)).toBe(expectedOrderId);
});

test("a bag label's QR code holds no token", () => {
  expect(createBagLabel(createOrderRecords()).blocks).toContainEqual({
    type: "qrCode",
    content: "lipat://orders/Zx81kQ0aPLm3Tt7YcV2b",
  });
});

test("a printed receipt has the branch's phone", () => {
  const { blocks } = createOrderReceipt({
    ...createOrderRecords(),
    settings: DEFAULT_RECEIPT_SETTINGS,
  });

  expect(blocks.map(({ text }) => text)).toContain("Telp/WA 0812-0000-0101");
});
