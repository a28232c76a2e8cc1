import { limit, orderBy, query, serverTimestamp } from "firebase/firestore";
import { DomainError } from "../../domain/DomainError.js";
import { assertExpectedRecord } from "../../domain/expectedRecord.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { MAX_REWARD_COUNT, rewardSchema } from "../../domain/loyalty/reward.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

function getRewardReference(client, rewardId) {
  return getBusinessDocument(client, "rewards", rewardId);
}

export function queryRewards(client) {
  return query(
    getBusinessCollection(client, "rewards"),
    orderBy("costPoints"),
    limit(MAX_REWARD_COUNT),
  );
}

/** Creates the reward `rewardId`, or updates it when it exists. */
export function saveReward(client, { rewardId, expectedRecord, ...input }) {
  const reference = getRewardReference(client, rewardId);

  return runSave(client, { reward: reference }, (transaction, { reward }) => {
    const terms = parseInput(rewardSchema, input);
    const { businessId } = client;
    if (reward) {
      assertExpectedRecord(reward, expectedRecord, terms);
      transaction.update(reference, terms);
    } else if (expectedRecord) {
      throw new DomainError("points/reward-not-found", `rewardId ${rewardId} was deleted`);
    } else {
      transaction.set(reference, { ...terms, businessId, createdAt: serverTimestamp() });
    }
  });
}

export function deleteReward(client, { rewardId }) {
  const reference = getRewardReference(client, rewardId);

  return runSave(client, { reward: reference }, (transaction, { reward }) => {
    if (reward) transaction.delete(reference);
  });
}
