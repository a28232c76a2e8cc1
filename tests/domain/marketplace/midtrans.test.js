import {
  createSnapRequest,
  hasValidSignature,
  toReport,
} from "../../../functions/src/marketplace/midtrans/messages.js";
import { getAcceptedMode } from "../../../functions/src/marketplace/midtrans/parameters.js";
import { getErrorCode } from "../../support/errors.js";

// The inputs of the example in Midtrans's documentation.
const SERVER_KEY = "askvnoibnosifnboseofinbofinfgbiufglnbfg";
const NOTIFICATION = {
  order_id: "1111",
  status_code: "200",
  gross_amount: "100000.00",
  signature_key:
    "edc076b21793ebe3e17926350f5b8ae67d902fe657b3d0aa31b932d5c127e2375d308a2bc94f3265ac2d80a1f181a79b997ac178a236fcff35af263fc4d4c231",
};
const CHECKOUT = {
  gatewayOrderId: "LP-1",
  totalIdr: 170000,
  createdAt: new Date("2027-01-08T17:20:05Z"),
};

test("accepts the signature of the documented example", () => {
  expect(hasValidSignature(SERVER_KEY, NOTIFICATION)).toBe(true);
});

test.each([{ status_code: "201" }, { gross_amount: "100000" }, { signature_key: "" }])(
  "rejects the signature after the change %j",
  (change) => {
    expect(hasValidSignature(SERVER_KEY, { ...NOTIFICATION, ...change })).toBe(false);
  },
);

test.each([
  ["settlement", "200", undefined, "paid"],
  ["capture", "200", "accept", "paid"],
  ["capture", "200", "challenge", "pending"],
  ["capture", "200", "deny", "denied"],
  ["settlement", "201", "accept", "pending"],
  ["authorize", "200", "accept", "pending"],
  ["failure", "202", undefined, "denied"],
  ["cancel", "200", "accept", "cancelled"],
  ["expire", "407", undefined, "expired"],
  ["partial_refund", "200", "accept", "refunded"],
])("%s with status_code %s and fraud_status %s is %s", (status, code, fraudStatus, expected) => {
  const transaction = { transaction_status: status, status_code: code, fraud_status: fraudStatus };

  expect(toReport(transaction).state).toBe(expected);
});

test("the payment window starts at the checkout, in WIB", () => {
  expect(createSnapRequest(CHECKOUT, []).expiry).toEqual({
    start_time: "2027-01-09 00:20:05 +0700",
    duration: 24,
    unit: "hour",
  });
});

test.each([
  ["Parfum | Sakura", "Parfum / Sakura"],
  [`${"a".repeat(49)}🧺 wangi`, "a".repeat(49)],
])("the title %s becomes a valid item name", (title, name) => {
  const request = createSnapRequest(CHECKOUT, [{ title, unitPriceIdr: 85000, qty: 2 }]);

  expect(request.item_details).toEqual([{ name, price: 85000, quantity: 2 }]);
});

describe("getAcceptedMode", () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ["production", "app.midtrans.com", "api.midtrans.com", null],
    ["sandbox", "app.sandbox.midtrans.com", "api.sandbox.midtrans.com", null],
    ["production", "app.sandbox.midtrans.com", "api.midtrans.com", "gateway/misconfigured"],
    ["production", "app.midtrans.com", "api.sandbox.midtrans.com", "gateway/misconfigured"],
    ["sandbox", "app.midtrans.com", "api.midtrans.com", "gateway/misconfigured"],
  ])(
    "the mode %s with %s and %s has the error code %s",
    (mode, snapHost, apiHost, expectedCode) => {
      jest.replaceProperty(process, "env", {
        MIDTRANS_MODE: mode,
        MIDTRANS_SNAP_BASE_URL: `https://${snapHost}`,
        MIDTRANS_API_BASE_URL: `https://${apiHost}`,
      });

      expect(getErrorCode(getAcceptedMode)).toBe(expectedCode);
    },
  );
});
