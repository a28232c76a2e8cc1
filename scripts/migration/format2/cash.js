// Format 1 did not record where a closed session's cash went, so such a session has no remainder.
function addRemainderFields(cashSession) {
  return { claimedRemainder: null, remainderIdr: null, ...cashSession };
}

function addDropId(movement) {
  return { dropId: null, ...movement };
}

export const transforms = {
  "businesses/*/cashMovements": [addDropId],
  "businesses/*/cashSessions": [addRemainderFields],
};
