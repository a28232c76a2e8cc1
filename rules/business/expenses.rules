match /expenses/{expenseId} {
  function isAccounted(expense) {
    return isCashierOf(expense.branchId)
      && (expense.sessionId == null || updatesCashSession(expense, expenseId, 'expensesIdr'));
  }

  function isValidExpense(expense) {
    return hasExactly(expense, ['branchId', 'sessionId', 'staffId', 'staffName', 'category', 'amountIdr',
        'note', 'photoPath', 'voided', 'voidReason', 'date'])
      && isAuthor(expense)
      && exists(getPath('branches', expense.branchId))
      && expense.category in ['supplies', 'utilities', 'gas', 'transport', 'meals', 'salary', 'rent', 'maintenance', 'other']
      && isRupiah(expense.amountIdr) && expense.amountIdr > 0
      && isText(expense.note, 500)
      && (expense.photoPath == null || isText(expense.photoPath, 500))
      && [expense.voided, expense.voidReason, expense.date] == [null, null, request.time];
  }

  function isVoiding(before, expense) {
    return before.staffId == request.auth.uid
      && before.voided == null
      && changesOnly(['voided', 'voidReason'])
      && isStamp(expense.voided)
      && isReason(expense.voidReason);
  }

  allow get: if isMissingDocument();
  allow read: if isOwner() || canReadCashRecord(resource.data);
  allow create: if isValidExpense(request.resource.data) && isAccounted(request.resource.data);
  allow update: if isVoiding(resource.data, request.resource.data) && isAccounted(resource.data);

  match /{kind}/{photoId} {
    allow get: if canReadCashRecord(getBefore('expenses', expenseId));
    allow create: if isValidImage(kind)
      && isNew('expenses', expenseId)
      && getCommitted('expenses', expenseId).photoPath
        == 'businesses/' + businessId + '/expenses/' + expenseId + '/photos/' + photoId;
  }
}
