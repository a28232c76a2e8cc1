import * as operations from "../../functions/src/community/operations.js";
import { createId } from "./clients.js";
import { createNamedBusiness, createTestCommunity } from "./community.js";
import { createOperationRunner } from "./createOperationRunner.js";

export const runCommunityOperation = createOperationRunner(operations);

/** Like createTestCommunity, and adds shortcuts that run callables on the community. */
export async function createCallableCommunity(options) {
  const community = await createTestCommunity(options);
  const runAs = (client, name, input) =>
    runCommunityOperation(client, name, { communityId: community.id, ...input });
  const runAsManager = (name, input) => runAs(community.manager, name, input);

  return {
    ...community,
    runAs,
    runAsManager,
    runAsMember: (name, input) => runAs(community.member, name, input),
    readAccount: () => community.read("memberAccounts/kenanga"),
    readCashBalance: async () => (await community.read("cashBook/totals")).balanceIdr,
    addMember: (memberId, name) =>
      runAsManager("saveCommunityMember", { memberId, name, ownerName: "", isExempt: false }),
    recordPayment: (input) =>
      runAsManager("recordDuesPayment", {
        saveId: createId(),
        memberId: "kenanga",
        method: "cash",
        billIds: [],
        note: "",
        ...input,
      }),
  };
}

/** Like createCallableCommunity, with a business named `outsiderName` that has not joined. */
export async function createCommunityAndOutsider({
  outsiderName = "Lili Laundry",
  ...options
} = {}) {
  const [community, outsider] = await Promise.all([
    createCallableCommunity(options),
    createNamedBusiness(outsiderName),
  ]);
  return {
    community,
    outsider,
    joinWithCode: (code = community.joinCode, phone = null) =>
      runCommunityOperation(outsider.owner, "joinCommunity", { code, phone }),
    readMembership: () => community.readMembership(outsider),
  };
}
