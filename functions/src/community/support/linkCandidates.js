import {
  MAX_LINK_CANDIDATE_COUNT,
  toNameKey,
} from "../../../../domain/community/linkCandidates.js";

/** Returns the members without the app who have the applicant's `phone` or `name`. */
export async function findLinkCandidates(transaction, { name, phone }) {
  async function findMatches(reason, field, value) {
    if (value === null) return [];
    const accounts = await transaction.queryRecords(
      transaction
        .getCollection("memberAccounts")
        .where("businessId", "==", null)
        .where(field, "==", value)
        .limit(MAX_LINK_CANDIDATE_COUNT)
        .select(),
    );
    return accounts.map(({ id }) => ({ memberId: id, reason }));
  }

  const matches = await Promise.all([
    findMatches("phone", "phone", phone),
    findMatches("name", "nameKey", toNameKey(name)),
  ]);
  return matches.flat();
}
