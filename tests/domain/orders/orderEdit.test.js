import { toLineDraft } from "../../../domain/orders/lineDraft.js";
import { assertEditedPricingAllowed } from "../../../domain/orders/orderEdit.js";
import {
  isEditedSince,
  rebaseEditFormValues,
  toEditFormValues,
} from "../../../domain/orders/orderEditForm.js";
import { calculateCorrectedPricing } from "../../../domain/orders/orderPricing.js";
import { getErrorCode } from "../../support/errors.js";
import { createLine, createOrderRecords } from "../../support/orderRecords.js";

const KILOAN_LINE = createLine(3.5);
const BLANKET_LINE = createLine(4, { id: "selimut", requiresIroning: false });
const IRONING_LINE = createLine(4, { id: "setrika", requiresWashing: false });

function createOrder(fields) {
  return createOrderRecords(fields).order;
}

describe("a stage that the order has passed", () => {
  function getEditErrorCode(status, lines) {
    const order = createOrder({ status });
    const records = { staff: { role: "owner" }, order, customer: { points: 0 } };
    return getErrorCode(() =>
      assertEditedPricingAllowed(records, calculateCorrectedPricing(order, lines)),
    );
  }

  test.each([
    { status: "washing", addedLine: BLANKET_LINE, expectedCode: null },
    { status: "washed", addedLine: BLANKET_LINE, expectedCode: "order/stage-passed" },
    { status: "washed", addedLine: IRONING_LINE, expectedCode: null },
    { status: "ready", addedLine: IRONING_LINE, expectedCode: "order/stage-passed" },
  ])(
    "adding $addedLine.serviceId at status $status gives $expectedCode",
    ({ status, addedLine, expectedCode }) => {
      expect(getEditErrorCode(status, [KILOAN_LINE, addedLine])).toBe(expectedCode);
    },
  );

  test("a wrong service can still be replaced", () => {
    expect(getEditErrorCode("delivered", [createLine(3.5, { id: "ekspres" })])).toBeNull();
  });
});

describe("another device's edit", () => {
  const baseOrder = createOrder();

  function listQuantities({ lines }) {
    return lines.map(({ terms, quantityText }) => `${terms.serviceId} ${quantityText}`);
  }

  function rebaseWeightChange(order) {
    const values = {
      ...toEditFormValues(baseOrder),
      lines: [toLineDraft(createLine(5))],
      note: "Dipisah",
    };
    return rebaseEditFormValues(values, baseOrder, order);
  }

  test("a payment is no edit", () => {
    expect(isEditedSince(baseOrder, createOrder({ paidIdr: 10000 }))).toBe(false);
  });

  test("its new line joins the user's changed one", () => {
    const values = rebaseWeightChange(createOrder({ lines: [KILOAN_LINE, BLANKET_LINE] }));

    expect(listQuantities(values)).toEqual(["kiloan 5", "selimut 4"]);
  });

  test("its quantity replaces the user's in the same line", () => {
    expect(listQuantities(rebaseWeightChange(createOrder({ lines: [createLine(4)] })))).toEqual([
      "kiloan 4",
    ]);
  });

  test("its removed line leaves the form", () => {
    expect(listQuantities(rebaseWeightChange(createOrder({ lines: [BLANKET_LINE] })))).toEqual([
      "selimut 4",
    ]);
  });

  test("its fields join the user's", () => {
    expect(
      rebaseWeightChange(createOrder({ fragrance: "Sakura", discountIdr: 500 })),
    ).toMatchObject({
      note: "Dipisah",
      fragrance: "Sakura",
      deductions: { discountIdr: 500 },
    });
  });
});
