import { runTransaction } from "firebase/firestore";
import { getBusinessDocument } from "../../data/references.js";
import { runSave } from "../../data/runSave.js";
import { createTestBusiness } from "../support/business.js";
import { createProxiedClient } from "../support/networkProxy.js";
import { addCashSession, addCustomer, addOrder } from "../support/trading.js";

jest.mock("firebase/firestore", () => {
  const sdk = jest.requireActual("firebase/firestore");
  return { ...sdk, runTransaction: jest.fn(sdk.runTransaction) };
});

/** Counts each commit, and each group of reads that are in flight together, as one round trip. */
async function countRoundTrips(save) {
  const { Transaction } = jest.requireActual("firebase/firestore");
  const { get } = Transaction.prototype;
  let readGroupCount = 0;
  let isGroupOpen = false;
  const getSpy = jest.spyOn(Transaction.prototype, "get").mockImplementation(function (reference) {
    if (!isGroupOpen) readGroupCount += 1;
    isGroupOpen = true;
    return get.call(this, reference).finally(() => (isGroupOpen = false));
  });
  runTransaction.mockClear();
  await save();
  getSpy.mockRestore();
  return readGroupCount + runTransaction.mock.calls.length;
}

test("saving a paid order takes two round trips", async () => {
  const { owner } = await createTestBusiness();
  const customerId = await addCustomer(owner);
  const tender = { sessionId: await addCashSession(owner), method: "cash", tenderedIdr: 24500 };

  expect(await countRoundTrips(() => addOrder(owner, { customerId, tender }))).toBe(2);
});

test("a write that the rules reject fails after two attempts", async () => {
  const { owner } = await createTestBusiness();
  const reference = getBusinessDocument(owner);
  const write = jest.fn((transaction) => transaction.update(reference, { ownerId: "other" }));

  await expect(runSave(owner, { business: reference }, write)).rejects.toMatchObject({
    code: "permission-denied",
  });
  expect(write).toHaveBeenCalledTimes(2);
});

test("a commit whose response is lost fails with mayHaveCommitted", async () => {
  const { owner } = await createTestBusiness();
  const { client, proxy } = await createProxiedClient(owner);
  proxy.failNextSave("lostResponse");

  const save = addCustomer(client).finally(proxy.stop);

  await expect(save).rejects.toMatchObject({ mayHaveCommitted: true });
});

describe("without a response", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Returns the error of a save whose read takes `readDelayMs`. */
  async function runStalledSave(readDelayMs, commit) {
    const snapshot = { data: () => undefined };
    const get = () => new Promise((resolve) => setTimeout(resolve, readDelayMs, snapshot));
    runTransaction.mockImplementationOnce((_, update) => update({ get }).then(commit));
    const save = runSave({}, { order: "reference" }, () => undefined).catch((error) => error);
    await jest.advanceTimersByTimeAsync(60_000);
    return save;
  }

  test("a commit times out with mayHaveCommitted", async () => {
    const error = await runStalledSave(100, () => new Promise(() => undefined));

    expect(error).toMatchObject({ code: "unavailable", mayHaveCommitted: true });
  });

  test("a read that resolves after the timeout leads to no commit", async () => {
    const commit = jest.fn();

    const error = await runStalledSave(45_000, commit);

    expect(error.mayHaveCommitted).toBeUndefined();
    expect(commit).not.toHaveBeenCalled();
  });
});
