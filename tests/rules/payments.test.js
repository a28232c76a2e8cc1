import { increment } from "firebase/firestore";
import { cancelOrder } from "../../data/orders/orderCorrections.js";
import { getVoidId } from "../../domain/payments/payment.js";
import { createId } from "../support/clients.js";
import {
  commitWrites,
  omitCollection,
  overrideFields,
  recordRevision,
} from "../support/commits.js";
import { createActors, expectAllowed, expectDenied, listActorsExcept } from "../support/rules.js";
import { addCashSession, addOrder, addPayment } from "../support/trading.js";

const FULL_PAYMENT = { amountIdr: 24500, tenderedIdr: 24500 };

let business;
let actors;
let sessionId;
let ownerSessionId;
let orderId;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  sessionId = await addCashSession(actors.cashier);
  ownerSessionId = await addCashSession(actors.owner);
});

beforeEach(async () => {
  ({ orderId } = await addOrder(actors.cashier));
});

function recordPaymentWrites(payment, { client = actors.cashier, ...overrides } = {}) {
  return recordRevision(business, client, { orderId, sessionId, payment, ...overrides });
}

describe("payment", () => {
  test("the session's cashier records it", async () => {
    await expectAllowed(commitWrites(await recordPaymentWrites(FULL_PAYMENT)));
  });

  test.each(listActorsExcept("cashier"))(
    "%s cannot record it in the cashier's name",
    async (name) => {
      const client = { ...actors[name], staff: actors.cashier.staff };

      await expectDenied(commitWrites(await recordPaymentWrites(FULL_PAYMENT, { client })));
    },
  );

  test("the owner cannot record it in the cashier's session", async () => {
    const writes = await recordPaymentWrites(FULL_PAYMENT, {
      client: { ...actors.owner, staff: actors.cashier.staff },
    });

    await expectDenied(
      commitWrites(
        overrideFields(writes, { payments: { staffId: actors.owner.userId, staffName: "Dewi" } }),
      ),
    );
  });

  test.each(["payments", "cashSessions", "orders", "customers", "pointsLedger"])(
    "the commit cannot omit %s",
    async (collectionId) => {
      await expectDenied(
        commitWrites(omitCollection(await recordPaymentWrites(FULL_PAYMENT), collectionId)),
      );
    },
  );

  test("it cannot exceed the balance", async () => {
    await expectDenied(
      commitWrites(await recordPaymentWrites({ amountIdr: 24501, tenderedIdr: 24501 })),
    );
  });

  test.each([
    { method: "qris" },
    { createdAt: new Date(0) },
    { branchId: "depok" },
    { extra: true },
  ])("it cannot differ from its commit by %j", async (payments) => {
    await expectDenied(
      commitWrites(overrideFields(await recordPaymentWrites(FULL_PAYMENT), { payments })),
    );
  });

  test("it cannot earn more points than the rate gives", async () => {
    const overrides = {
      orders: { pointsEarned: 246 },
      customers: { points: increment(246) },
      pointsLedger: { delta: 246 },
    };

    await expectDenied(
      commitWrites(overrideFields(await recordPaymentWrites(FULL_PAYMENT), overrides)),
    );
  });

  test("it cannot use a rate other than the business's", async () => {
    const overrides = {
      orders: { pointsPerIdr: 1, pointsEarned: 24500 },
      customers: { points: increment(24500) },
      pointsLedger: { delta: 24500 },
    };

    await expectDenied(
      commitWrites(overrideFields(await recordPaymentWrites(FULL_PAYMENT), overrides)),
    );
  });
});

describe("void", () => {
  let voidFields;

  beforeEach(async () => {
    await addPayment(actors.cashier, { orderId, sessionId, tenderedIdr: 10000 });
    const { paymentId } = await addPayment(actors.cashier, {
      orderId,
      sessionId,
      tenderedIdr: 10000,
    });
    voidFields = {
      id: getVoidId(paymentId),
      kind: "void",
      amountIdr: -10000,
      voidedPaymentId: paymentId,
      reason: "Salah",
    };
  });

  test("a cashier voids their own payment", async () => {
    await expectAllowed(commitWrites(await recordPaymentWrites(voidFields)));
  });

  test("another staff member cannot void it in their own session", async () => {
    await expectDenied(
      commitWrites(
        await recordPaymentWrites(voidFields, { client: actors.owner, sessionId: ownerSessionId }),
      ),
    );
  });

  test("it cannot be repeated with the same id", async () => {
    await commitWrites(await recordPaymentWrites(voidFields));

    await expectDenied(commitWrites(await recordPaymentWrites(voidFields)));
  });

  test("it cannot be repeated with another id", async () => {
    await commitWrites(await recordPaymentWrites(voidFields));

    await expectDenied(commitWrites(await recordPaymentWrites({ ...voidFields, id: createId() })));
  });

  test("it cannot exceed the payment", async () => {
    await expectDenied(
      commitWrites(await recordPaymentWrites({ ...voidFields, amountIdr: -20000 })),
    );
  });
});

describe("refund", () => {
  beforeEach(() => addPayment(actors.cashier, { orderId, sessionId, tenderedIdr: 10000 }));

  async function commitRefund(amountIdr) {
    return commitWrites(
      await recordPaymentWrites(
        { kind: "refund", amountIdr, reason: "Batal" },
        { changes: { hasRefund: true } },
      ),
    );
  }

  test("a cashier refunds a cancelled order", async () => {
    await cancelOrder(actors.owner, { orderId, reason: "Batal" });

    await expectAllowed(commitRefund(-10000));
  });

  test("it cannot exceed what was paid", async () => {
    await cancelOrder(actors.owner, { orderId, reason: "Batal" });

    await expectDenied(commitRefund(-10001));
  });

  test("it requires a refund due", async () => {
    await expectDenied(commitRefund(-10000));
  });
});
