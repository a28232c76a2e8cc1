import { SAMPLE_PHOTO_BASE64 } from "../../../dev/fakes/samplePhoto.js";
import { TWO_OVERDUE_MONTHS } from "../../support/community.js";
import { createCallableCommunity } from "../../support/communityFunctions.js";
import { expectRejection } from "../../support/errors.js";

const PHOTO = { id: "photo", base64: SAMPLE_PHOTO_BASE64, thumbnailBase64: SAMPLE_PHOTO_BASE64 };
const PROOF = { saveId: "proof", amountIdr: 50000, billIds: [], note: "", photo: PHOTO };

let community;

beforeEach(async () => {
  community = await createCallableCommunity(TWO_OVERDUE_MONTHS);
});

describe("a proof", () => {
  test("records no payment by itself, and queues once", async () => {
    await community.runAsMember("submitPaymentProof", PROOF);
    await community.runAsMember("submitPaymentProof", PROOF);

    expect(await community.readAccount()).toMatchObject({
      balanceIdr: 100000,
      pendingProofs: [{ billIds: ["dues-2026-01_kenanga"] }],
    });
  });

  test("records one payment when two acceptances race", async () => {
    await community.runAsMember("submitPaymentProof", PROOF);
    const acceptProof = () =>
      community.runAsManager("acceptPaymentProof", { proofId: "proof", amountIdr: 50000 });

    await Promise.all([acceptProof(), acceptProof()]);

    expect(await community.readAccount()).toMatchObject({ balanceIdr: 50000, pendingProofs: [] });
    expect(await community.list("payments")).toHaveLength(1);
  });

  test("cannot be accepted after its rejection", async () => {
    await community.runAsMember("submitPaymentProof", PROOF);

    await community.runAsManager("rejectPaymentProof", { proofId: "proof", reason: "Buram" });

    await expectRejection(
      community.runAsManager("acceptPaymentProof", { proofId: "proof", amountIdr: 50000 }),
      "community/proof-reviewed",
    );
  });

  test("is recorded at the amount that the reviewer confirms", async () => {
    await community.runAsMember("submitPaymentProof", PROOF);

    await community.runAsManager("acceptPaymentProof", { proofId: "proof", amountIdr: 43500 });

    expect(await community.readCashBalance()).toBe(43500);
    expect(await community.read("paymentProofs/proof")).toMatchObject({
      amountIdr: 50000,
      acceptedIdr: 43500,
    });
  });

  test("cannot be accepted after its withdrawal", async () => {
    await community.runAsMember("submitPaymentProof", PROOF);

    await community.runAsMember("withdrawPaymentProof", { proofId: "proof" });

    expect((await community.readAccount()).pendingProofs).toEqual([]);
    await expectRejection(
      community.runAsManager("acceptPaymentProof", { proofId: "proof", amountIdr: 50000 }),
      "community/proof-reviewed",
    );
  });

  test("cannot be withdrawn by another member", async () => {
    await community.runAsManager("submitPaymentProof", PROOF);

    await expectRejection(
      community.runAsMember("withdrawPaymentProof", { proofId: "proof" }),
      "access/denied",
    );
  });

  test("can come from a former member", async () => {
    await community.runAsMember("leaveCommunity");

    await community.runAsMember("submitPaymentProof", PROOF);

    expect(await community.read("overviews/current")).toMatchObject({ pendingProofCount: 1 });
  });

  test("is rejected when its retry has another amount", async () => {
    await community.runAsManager("submitPaymentProof", { ...PROOF, amountIdr: 5000 });

    await expectRejection(
      community.runAsManager("submitPaymentProof", { ...PROOF, amountIdr: 50000 }),
      "save/input-changed",
    );
  });
});
