// A ledger entry must change `totalField` of its session in the same commit. The session's rule
// then checks the author and the amount.
function updatesCashSession(entry, entryId, totalField) {
  let cashSession = getCommitted('cashSessions', entry.sessionId);
  return cashSession.lastEntryId == entryId
    && cashSession.branchId == entry.branchId
    && cashSession[totalField] != getBefore('cashSessions', entry.sessionId)[totalField];
}

function canReadCashRecord(record) {
  return isCashierOf(record.branchId) || (isCashier() && record.staffId == request.auth.uid);
}

match /cashSessions/{sessionId} {
  function getExpectedCash(cashSession) {
    return cashSession.openingIdr + cashSession.paymentTotalsIdr.cash - cashSession.expensesIdr
      + cashSession.movementsIdr;
  }

  function hasNoEntries(cashSession) {
    let zeroByMethod = {'cash': 0, 'qris': 0, 'transfer': 0, 'ewallet': 0};
    return cashSession.paymentTotalsIdr == zeroByMethod
      && cashSession.paymentCounts == zeroByMethod
      && cashSession.expensesIdr == 0
      && cashSession.expenseCount == 0
      && cashSession.movementsIdr == 0
      && cashSession.lastEntryId == null;
  }

  function hasNoClosingValues(cashSession) {
    return cashSession.closingCountIdr == null
      && cashSession.remainderIdr == null
      && cashSession.varianceIdr == null
      && cashSession.closingNote == ''
      && cashSession.closedById == null
      && cashSession.closedByName == null
      && cashSession.closedAt == null;
  }

  function claimsRemainder(claim, branchId) {
    let remainder = getBefore('cashRemainders', claim.sessionId);
    return claim == {'sessionId': claim.sessionId, 'staffName': remainder.staffName, 'amountIdr': remainder.amountIdr}
      && remainder.branchId == branchId
      && !existsAfter(getPath('cashRemainders', claim.sessionId));
  }

  // The rules of the remainder and the drop check their amounts.
  function accountsForCountedCash(cashSession) {
    return isIntegerBetween(cashSession.remainderIdr, 0, cashSession.closingCountIdr)
      && (cashSession.remainderIdr == 0 || existsAfter(getPath('cashRemainders', sessionId)))
      && (cashSession.remainderIdr == cashSession.closingCountIdr
        || existsAfter(getPath('cashDrops', sessionId + '-closing')));
  }

  function isOpening(cashSession) {
    return isCashierOf(cashSession.branchId)
      && hasExactly(cashSession, ['branchId', 'staffId', 'staffName', 'status', 'openingIdr', 'openedAt',
        'paymentTotalsIdr', 'paymentCounts', 'expensesIdr', 'expenseCount', 'movementsIdr', 'lastEntryId',
        'claimedRemainder', 'closingCountIdr', 'remainderIdr', 'varianceIdr', 'closingNote', 'closedById',
        'closedByName', 'closedAt'])
      // The id of the session's longest derived record.
      && isId(sessionId + '-remainder')
      && exists(getPath('branches', cashSession.branchId))
      && isAuthor(cashSession)
      && cashSession.status == 'open'
      && isRupiah(cashSession.openingIdr)
      && cashSession.openedAt == request.time
      && (cashSession.claimedRemainder == null || claimsRemainder(cashSession.claimedRemainder, cashSession.branchId))
      && hasNoEntries(cashSession)
      && hasNoClosingValues(cashSession)
      && getCommitted('openCashSessions', request.auth.uid).sessionId == sessionId;
  }

  function isClosing(before, cashSession) {
    return cashSession.status == 'closed'
      && (isOwner() || (isCashier() && isUser(before.staffId)))
      && changesOnly(['status', 'closingCountIdr', 'remainderIdr', 'varianceIdr', 'closingNote', 'closedById',
        'closedByName', 'closedAt'])
      && isRupiah(cashSession.closingCountIdr)
      && cashSession.varianceIdr == cashSession.closingCountIdr - getExpectedCash(before)
      && accountsForCountedCash(cashSession)
      && isText(cashSession.closingNote, 500)
      && cashSession.closedById == request.auth.uid
      && cashSession.closedByName == getStaff().name
      && cashSession.closedAt == request.time
      && !existsAfter(getPath('openCashSessions', before.staffId));
  }

  function addsToMethod(previousTotals, totals, method, delta) {
    return totals.diff(previousTotals).affectedKeys().hasOnly([method])
      && totals[method] == previousTotals[method] + delta;
  }

  function addsPayment(before, cashSession) {
    let payment = getCommitted('payments', cashSession.lastEntryId);
    return isNew('payments', cashSession.lastEntryId)
      && payment.sessionId == sessionId
      && addsToMethod(before.paymentTotalsIdr, cashSession.paymentTotalsIdr, payment.method, payment.amountIdr)
      && addsToMethod(before.paymentCounts, cashSession.paymentCounts, payment.method, 1);
  }

  function addsMovement(before, cashSession) {
    let movement = getCommitted('cashMovements', cashSession.lastEntryId);
    return isNew('cashMovements', cashSession.lastEntryId)
      && movement.sessionId == sessionId
      && cashSession.movementsIdr == before.movementsIdr + movement.amountIdr;
  }

  function addsExpense(before, cashSession) {
    let expense = getCommitted('expenses', cashSession.lastEntryId);
    return isNew('expenses', cashSession.lastEntryId)
      && expense.sessionId == sessionId
      && cashSession.expensesIdr == before.expensesIdr + expense.amountIdr
      && cashSession.expenseCount == before.expenseCount + 1;
  }

  // The changed totals select the one collection in which `lastEntryId` is looked up.
  function addsLastEntry(before, cashSession) {
    return (changesOnly(['paymentTotalsIdr', 'paymentCounts', 'lastEntryId']) && addsPayment(before, cashSession))
      || (changesOnly(['movementsIdr', 'lastEntryId']) && addsMovement(before, cashSession))
      || (changesOnly(['expensesIdr', 'expenseCount', 'lastEntryId']) && addsExpense(before, cashSession));
  }

  function isLedgerChange(before, cashSession) {
    return isUser(before.staffId)
      && isCashierOf(before.branchId)
      && getExpectedCash(cashSession) >= 0
      && isId(cashSession.lastEntryId)
      && addsLastEntry(before, cashSession);
  }

  allow get: if isMissingDocument();
  allow read: if isOwner() || canReadCashRecord(resource.data);
  allow create: if isOpening(request.resource.data);
  allow update: if resource.data.status == 'open'
    && (isClosing(resource.data, request.resource.data) || isLedgerChange(resource.data, request.resource.data));
}

// A lock has no update rule, so a staff member has at most one open session.
match /openCashSessions/{staffId} {
  allow get: if isUser(staffId) && isCashier();
  allow create: if isUser(staffId)
    && hasExactly(request.resource.data, ['sessionId'])
    && isNew('cashSessions', request.resource.data.sessionId)
    && getCommitted('cashSessions', request.resource.data.sessionId).staffId == staffId;
  allow delete: if isCashier() && getCommitted('cashSessions', resource.data.sessionId).status == 'closed';
}

match /cashMovements/{movementId} {
  // The rules of the drop and the audit event check their fields.
  function isAccountedMovement(movement) {
    return movement.dropId == null
      ? isReason(movement.reason)
        && (movement.amountIdr > 0 || existsAfter(getPath('auditEvents', movementId + '-cashOut')))
      : isText(movement.reason, 500)
        && movement.dropId == movementId + '-movement'
        && existsAfter(getPath('cashDrops', movement.dropId));
  }

  function isValidMovement(movement) {
    return hasExactly(movement, ['branchId', 'sessionId', 'staffId', 'staffName', 'amountIdr', 'reason', 'dropId', 'createdAt'])
      && isCashierOf(movement.branchId)
      && isAuthor(movement)
      && isRupiah(math.abs(movement.amountIdr))
      && isAccountedMovement(movement)
      && movement.createdAt == request.time
      && updatesCashSession(movement, movementId, 'movementsIdr');
  }

  allow get: if isMissingDocument();
  allow read: if isOwner() || canReadCashRecord(resource.data);
  allow create: if isValidMovement(request.resource.data);
}

// Only the server writes a session's corrections.
match /cashCorrections/{sessionId} {
  allow get: if isMissingDocument();
  allow read: if isOwner() || canReadCashRecord(resource.data);
}
