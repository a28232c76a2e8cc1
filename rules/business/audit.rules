// A cash-out commits with its own event, and so does archiving (equipment.rules). The server writes
// every other one.
match /auditEvents/{auditEventId} {
  function isCashOutEvent(auditEvent) {
    let movementId = getCommitted('cashSessions', auditEvent.sessionId).lastEntryId;
    let movement = getCommitted('cashMovements', movementId);
    return auditEventId == movementId + '-cashOut'
      && isNew('cashMovements', movementId)
      && movement.amountIdr < 0
      && movement.dropId == null
      && auditEvent == {
        'kind': 'cashOut',
        'group': 'cashOut',
        'isMoney': true,
        'isReviewed': false,
        'branchId': movement.branchId,
        'sessionId': movement.sessionId,
        'staffId': movement.staffId,
        'staffName': movement.staffName,
        'amountIdr': -movement.amountIdr,
        'reason': movement.reason,
        'subject': '',
        'at': request.time
      };
  }

  allow read: if isOwner();
  allow create: if isCashier() && isCashOutEvent(request.resource.data);
  allow update: if isOwner() && changesOnly(['isReviewed']) && request.resource.data.isReviewed is bool;
}
