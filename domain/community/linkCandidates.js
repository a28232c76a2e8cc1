// A link candidate, `{ memberId, reason }`, is a member without the app who may be the same laundry
// as an applicant. `reason` is "code" for a redeemed personal code, "phone" or "name".
import { groupBy } from "../collections.js";

export const MAX_LINK_CANDIDATE_COUNT = 3;

/** Ignores case, spacing, punctuation and the word "laundry": `Laundry Ce-mara` gives `cemara`. */
export function toNameKey(name) {
  const lowerCaseName = name.toLowerCase();
  return lowerCaseName.normalize("NFD").replace(/laundry|[^a-z0-9]/g, "") || lowerCaseName;
}

/** Returns `account` with `candidates` added. A member is listed once, and personal codes come first. */
export function addLinkCandidates(account, candidates) {
  const allCandidates = [...candidates, ...account.linkCandidates];
  const orderedCandidates = [
    ...allCandidates.filter(({ reason }) => reason === "code"),
    ...allCandidates,
  ];
  const linkCandidates = [...groupBy(orderedCandidates, ({ memberId }) => memberId).values()]
    .map(([candidate]) => candidate)
    .slice(0, MAX_LINK_CANDIDATE_COUNT);
  return { ...account, linkCandidates };
}
