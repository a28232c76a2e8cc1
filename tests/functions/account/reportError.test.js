import * as logger from "firebase-functions/logger";
import { callOperation } from "../../../data/callOperation.js";
import { defineCallable } from "../../../functions/src/shared/defineCallable.js";
import { runAccountOperation } from "../../support/account.js";
import { createId, createUserClient } from "../../support/clients.js";
import { seedDocuments } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";

jest.mock("firebase-functions/logger");

const REPORT = {
  appVersion: "2.0.0",
  source: "screen",
  sourceName: "OrderDetail",
  errorName: "TypeError",
  errorCode: null,
  stackFrames: ["formatLineSummary:1:52310"],
  componentFrames: ["BillCard"],
};

let client;

function seedRateLimit(reportCount, expiresAt) {
  return seedDocuments({
    [`rateLimits/errorReports-${client.userId}`]: { reportCount, expiresAt },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  client = { userId: createId() };
});

test("the account callable accepts a report from a user without a business", async () => {
  const result = await callOperation(await createUserClient(), "account", "reportError", REPORT);

  expect(result).toEqual({ isLogged: true });
});

test("logs the listed fields of a report, and its user", async () => {
  await runAccountOperation(client, "reportError", { ...REPORT, message: "Rina Wulandari" });

  expect(logger.write.mock.calls).toEqual([
    [{ severity: "ERROR", message: "App error", userId: client.userId, ...REPORT }],
  ]);
});

test("rejects free text in a frame", async () => {
  const report = { ...REPORT, stackFrames: ["Rina Wulandari"] };

  await expectRejection(runAccountOperation(client, "reportError", report), "input/invalid");
});

test("drops the 21st report of a window", async () => {
  await seedRateLimit(19, new Date(Date.now() + 600_000));

  await runAccountOperation(client, "reportError", REPORT);
  await runAccountOperation(client, "reportError", REPORT);

  expect(logger.write).toHaveBeenCalledTimes(1);
});

test("logs again once the window has expired", async () => {
  await seedRateLimit(20, new Date(0));

  expect(await runAccountOperation(client, "reportError", REPORT)).toEqual({ isLogged: true });
});

describe("an operation's unexpected error", () => {
  const error = new TypeError("Rina Wulandari is not iterable");

  function runFailingOperation() {
    const callable = defineCallable({ createOrder: () => Promise.reject(error) });
    return callable.run({ auth: { uid: "sari" }, data: { operation: "createOrder" } });
  }

  test("reaches the client without its message", async () => {
    await expect(runFailingOperation()).rejects.toMatchObject({
      code: "internal",
      message: "operation createOrder failed",
    });
  });

  test("is logged with the operation's name", async () => {
    await expectRejection(runFailingOperation(), "internal");

    expect(logger.error).toHaveBeenCalledWith(
      "operation createOrder failed for userId sari",
      error,
    );
  });
});
