/** Every save that changes a stored order's money shares this scope. */
export function getOrderScope(orderId) {
  return `orders/${orderId}`;
}

/** Returns the first of `pendingSaves` that a new save in `scopes` could duplicate. */
export function findSaveInScopes(pendingSaves, scopes) {
  return pendingSaves.find((save) => save.scopes.some((scope) => scopes.includes(scope)));
}

/** Whether the totals of cash session `sessionId` may lack one of `pendingSaves`. */
export function hasUnresolvedSessionSave(pendingSaves, sessionId) {
  return pendingSaves.some(
    ({ status, input }) => status !== "stored" && input.sessionId === sessionId,
  );
}
