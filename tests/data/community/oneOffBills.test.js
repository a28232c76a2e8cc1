import { createCallableCommunity } from "../../support/communityFunctions.js";
import { expectRejection } from "../../support/errors.js";

describe("a one-off bill", () => {
  const MEETUP = {
    saveId: "meetup",
    title: "Kopdar",
    amountIdr: 75000,
    dueDate: "2099-12-20",
    memberIds: null,
  };

  test("goes to every active member once, however often it is sent", async () => {
    const community = await createCallableCommunity();

    await community.runAsManager("issueOneOffBill", MEETUP);
    await community.runAsManager("issueOneOffBill", MEETUP);

    expect(await community.list("billingRuns")).toMatchObject([
      { billCount: 3, billedIdr: 225000 },
    ]);
  });

  test("cannot be due in the past", async () => {
    const community = await createCallableCommunity();

    await expectRejection(
      community.runAsManager("issueOneOffBill", { ...MEETUP, dueDate: "2025-12-20" }),
      "community/past-due-date",
    );
  });

  test("goes only to the chosen members", async () => {
    const community = await createCallableCommunity();

    await community.runAsManager("issueOneOffBill", { ...MEETUP, memberIds: ["cemara", "cemara"] });

    expect(await community.list("bills")).toMatchObject([{ id: "one-off-meetup_cemara" }]);
  });

  test("is rejected when its retry has another amount", async () => {
    const community = await createCallableCommunity();
    await community.runAsManager("issueOneOffBill", { ...MEETUP, amountIdr: 5000 });

    await expectRejection(
      community.runAsManager("issueOneOffBill", { ...MEETUP, amountIdr: 50000 }),
      "save/input-changed",
    );
  });
});
