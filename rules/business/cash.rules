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

  function isOpening(cashSession) {
    let zeroByMethod = {'cash': 0, 'qris': 0, 'transfer': 0, 'ewallet': 0};
    return isCashierOf(cashSession.branchId)
      && exists(getPath('branches', cashSession.branchId))
      && isRupiah(cashSession.openingIdr)
      && cashSession == {
        'branchId': cashSession.branchId, 'staffId': request.auth.uid, 'staffName': getStaff().name,
        'status': 'open', 'openingIdr': cashSession.openingIdr, 'openedAt': request.time,
        'paymentTotalsIdr': zeroByMethod, 'paymentCounts': zeroByMethod,
        'expensesIdr': 0, 'expenseCount': 0, 'movementsIdr': 0, 'lastEntryId': null,
        'closingCountIdr': null, 'varianceIdr': null, 'closingNote': '',
        'closedById': null, 'closedByName': null, 'closedAt': null
      }
      && getCommitted('openCashSessions', request.auth.uid).sessionId == sessionId;
  }

  function isClosing(before, cashSession) {
    return (isOwner() || (isCashier() && before.staffId == request.auth.uid))
      && changesOnly(['status', 'closingCountIdr', 'varianceIdr', 'closingNote', 'closedById', 'closedByName', 'closedAt'])
      && isRupiah(cashSession.closingCountIdr)
      && cashSession.varianceIdr == cashSession.closingCountIdr - getExpectedCash(before)
      && isText(cashSession.closingNote, 500)
      && [cashSession.closedById, cashSession.closedByName, cashSession.closedAt]
        == [request.auth.uid, getStaff().name, request.time]
      && !existsAfter(getPath('openCashSessions', before.staffId));
  }

  function addsToMethod(previousTotals, totals, method, delta) {
    return totals.diff(previousTotals).affectedKeys().hasOnly([method])
      && totals[method] == previousTotals[method] + delta;
  }

  function addsPayment(before, cashSession) {
    let payment = getCommitted('payments', cashSession.lastEntryId);
    return changesOnly(['paymentTotalsIdr', 'paymentCounts', 'lastEntryId'])
      && isNew('payments', cashSession.lastEntryId)
      && payment.sessionId == sessionId
      && addsToMethod(before.paymentTotalsIdr, cashSession.paymentTotalsIdr, payment.method, payment.amountIdr)
      && addsToMethod(before.paymentCounts, cashSession.paymentCounts, payment.method,
        {'payment': 1, 'void': -1, 'refund': 0}[payment.kind]);
  }

  function addsMovement(before, cashSession) {
    let movement = getCommitted('cashMovements', cashSession.lastEntryId);
    return changesOnly(['movementsIdr', 'lastEntryId'])
      && isNew('cashMovements', cashSession.lastEntryId)
      && movement.sessionId == sessionId
      && cashSession.movementsIdr == before.movementsIdr + movement.amountIdr;
  }

  function addsOrVoidsExpense(before, cashSession) {
    let expense = getCommitted('expenses', cashSession.lastEntryId);
    let sign = expense.voided == null ? 1 : -1;
    return changesOnly(['expensesIdr', 'expenseCount', 'lastEntryId'])
      && (sign == 1
        ? isNew('expenses', cashSession.lastEntryId)
        : getBefore('expenses', cashSession.lastEntryId).voided == null)
      && expense.sessionId == sessionId
      && cashSession.expensesIdr == before.expensesIdr + sign * expense.amountIdr
      && cashSession.expenseCount == before.expenseCount + sign;
  }

  function addsEntry(before, cashSession) {
    return before.staffId == request.auth.uid
      && isCashierOf(before.branchId)
      && getExpectedCash(cashSession) >= 0
      && (cashSession.movementsIdr != before.movementsIdr ? addsMovement(before, cashSession)
        : cashSession.expensesIdr != before.expensesIdr ? addsOrVoidsExpense(before, cashSession)
        : addsPayment(before, cashSession));
  }

  allow get: if isMissingDocument();
  allow read: if isOwner() || canReadCashRecord(resource.data);
  allow create: if isOpening(request.resource.data);
  allow update: if resource.data.status == 'open' && (request.resource.data.status == 'closed'
    ? isClosing(resource.data, request.resource.data)
    : addsEntry(resource.data, request.resource.data));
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
  function isValidMovement(movement) {
    return hasExactly(movement, ['branchId', 'sessionId', 'staffId', 'staffName', 'amountIdr', 'reason', 'createdAt'])
      && isCashierOf(movement.branchId)
      && isAuthor(movement)
      && isRupiah(math.abs(movement.amountIdr))
      && isReason(movement.reason)
      && movement.createdAt == request.time
      && updatesCashSession(movement, movementId, 'movementsIdr');
  }

  allow get: if isMissingDocument();
  allow read: if isOwner() || canReadCashRecord(resource.data);
  allow create: if isValidMovement(request.resource.data);
}
