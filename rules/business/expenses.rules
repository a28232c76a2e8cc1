// An expense has no update rule, because only the server voids it.
match /expenses/{expenseId} {
  function getExpensePath() {
    return 'businesses/' + businessId + '/expenses/' + expenseId;
  }

  function isAccounted(expense) {
    return isCashierOf(expense.branchId)
      && (expense.sessionId == null || updatesCashSession(expense, expenseId, 'expensesIdr'));
  }

  function isValidExpense(expense) {
    return hasExactly(expense, ['branchId', 'sessionId', 'staffId', 'staffName', 'category', 'amountIdr',
        'note', 'photoPath', 'voided', 'voidReason', 'date'])
      && isId(expenseId)
      && isAuthor(expense)
      && exists(getPath('branches', expense.branchId))
      && expense.category in ['supplies', 'utilities', 'gas', 'transport', 'meals', 'salary', 'rent', 'maintenance', 'other']
      && isRupiah(expense.amountIdr) && expense.amountIdr > 0
      && isText(expense.note, 500)
      && (expense.photoPath == null || isPhotoPathOf(expense.photoPath, getExpensePath()))
      && expense.voided == null
      && expense.voidReason == null
      && expense.date == request.time;
  }

  allow get: if isMissingDocument();
  allow read: if isOwner() || canReadCashRecord(resource.data);
  allow create: if isValidExpense(request.resource.data) && isAccounted(request.resource.data);

  match /{kind}/{photoId} {
    allow get: if canReadCashRecord(getBefore('expenses', expenseId));
    allow create: if isValidImage(kind)
      && isNew('expenses', expenseId)
      && getCommitted('expenses', expenseId).photoPath == getExpensePath() + '/photos/' + photoId;
  }
}
