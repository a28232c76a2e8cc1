function closesCashSession(sessionId) {
  return getBefore('cashSessions', sessionId).status == 'open'
    && getCommitted('cashSessions', sessionId).status == 'closed';
}

// A drop has no update rule, because only the server confirms or voids it.
match /cashDrops/{dropId} {
  function isPendingDropOf(cashSession, drop) {
    return hasExactly(drop, ['branchId', 'sessionId', 'staffId', 'staffName', 'source', 'amountIdr', 'note',
        'status', 'receivedIdr', 'resolution', 'correctedSessionId', 'createdAt'])
      && isId(dropId)
      && drop.branchId == cashSession.branchId
      && drop.staffId == cashSession.staffId
      && drop.staffName == cashSession.staffName
      && isRupiah(drop.amountIdr) && drop.amountIdr > 0
      && isText(drop.note, 500)
      && drop.status == 'pending'
      && drop.receivedIdr == null
      && drop.resolution == null
      && drop.correctedSessionId == null
      && drop.createdAt == request.time;
  }

  function isClosingDrop(cashSession, drop) {
    return drop.source == 'closing'
      && dropId == drop.sessionId + '-closing'
      && closesCashSession(drop.sessionId)
      && drop.amountIdr == cashSession.closingCountIdr - cashSession.remainderIdr;
  }

  function isMovementDrop(cashSession, drop) {
    return drop.source == 'movement'
      && isNew('cashMovements', cashSession.lastEntryId)
      && getCommitted('cashMovements', cashSession.lastEntryId).dropId == dropId
      && getCommitted('cashMovements', cashSession.lastEntryId).amountIdr == -drop.amountIdr;
  }

  function isValidDrop(drop) {
    let cashSession = getCommitted('cashSessions', drop.sessionId);
    return isPendingDropOf(cashSession, drop)
      && (isClosingDrop(cashSession, drop) || isMovementDrop(cashSession, drop));
  }

  allow read: if isOwner() || canReadCashRecord(resource.data);
  allow create: if isCashier() && isValidDrop(request.resource.data);
}

// The cash that a closed session left, until an opening claims it.
match /cashRemainders/{sessionId} {
  function isRemainderOf(cashSession, remainder) {
    return cashSession.remainderIdr > 0 && remainder == {
      'branchId': cashSession.branchId,
      'staffId': cashSession.staffId,
      'staffName': cashSession.staffName,
      'amountIdr': cashSession.remainderIdr,
      'leftAt': request.time
    };
  }

  function isClaimedByOpening() {
    let newSessionId = getCommitted('openCashSessions', request.auth.uid).sessionId;
    return isNew('cashSessions', newSessionId)
      && getCommitted('cashSessions', newSessionId).claimedRemainder.sessionId == sessionId;
  }

  allow get: if isMissingDocument();
  allow read: if isCashierOf(resource.data.branchId);
  allow create: if isCashier()
    && closesCashSession(sessionId)
    && isRemainderOf(getCommitted('cashSessions', sessionId), request.resource.data);
  allow delete: if isCashier() && isClaimedByOpening();
}
