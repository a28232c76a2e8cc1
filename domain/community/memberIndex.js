// The stored fields by which queries filter, sort and search members.
import { createCustomerSearchTokens } from "../search.js";
import { toNameKey } from "./linkCandidates.js";
import { formatMemberNumber, getLastDuesPeriod, isAccountOpen } from "./memberAccount.js";

function createSearchTokens({ name, ownerName, memberNumber }, phone) {
  const numberTokens =
    memberNumber === null ? [] : [String(memberNumber), formatMemberNumber(memberNumber)];
  const contactTokens = createCustomerSearchTokens({ name: `${name} ${ownerName}`, phone });
  return [...new Set([...contactTokens, ...numberTokens])];
}

/** Returns `account` as it is stored. Every write of an account passes through this function. */
export function addIndexFields(account) {
  return {
    ...account,
    sortName: account.name.toLowerCase(),
    nameKey: toNameKey(account.name),
    searchTokens: createSearchTokens(account, account.phone),
    isOpen: isAccountOpen(account),
    lastDuesPeriod: getLastDuesPeriod(account),
  };
}

/** Every member reads the directory, so its search tokens omit the phone number. */
export function toDirectoryEntry(account) {
  const { id, communityId, businessId, name, ownerName, status, memberNumber, joinedAt } = account;
  return {
    id,
    communityId,
    businessId,
    name,
    ownerName,
    status,
    memberNumber,
    joinedAt,
    sortName: name.toLowerCase(),
    searchTokens: createSearchTokens(account, null),
  };
}
