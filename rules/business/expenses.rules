// An expense has no update rule, because only the server voids it.
match /expenses/{expenseId} {
  function getExpensePath() {
    return 'businesses/' + businessId + '/expenses/' + expenseId;
  }

  function isAccounted(expense) {
    return isCashierOf(expense.branchId)
      && (expense.sessionId == null || updatesCashSession(expense, expenseId, 'expensesIdr'));
  }

  function isCategory(category) {
    return category in ['supplies', 'utilities', 'gas', 'transport', 'meals', 'salary', 'rent', 'maintenance', 'other']
      || category in get(/databases/$(database)/documents/businesses/$(businessId)).data.expenseCategories;
  }

  function isPaidByOwner(expense) {
    return expense.sessionId == null && isOwner();
  }

  function isBackdated(expense) {
    return isPaidByOwner(expense) && expense.date < request.time && expense.date > timestamp.date(2000, 1, 1);
  }

  function canReadExpense(expense) {
    return expense.isPrivate == false && canReadCashRecord(expense);
  }

  function isValidExpense(expense) {
    return hasExactly(expense, ['branchId', 'sessionId', 'staffId', 'staffName', 'category', 'amountIdr',
        'note', 'photoPath', 'payslipId', 'isPrivate', 'voided', 'voidReason', 'correctedSessionId', 'date', 'createdAt'])
      && isId(expenseId)
      && isAuthor(expense)
      && exists(getPath('branches', expense.branchId))
      && isCategory(expense.category)
      && isRupiah(expense.amountIdr) && expense.amountIdr > 0
      && isText(expense.note, 500)
      && (expense.photoPath == null || isPhotoPathOf(expense.photoPath, getExpensePath()))
      && expense.voided == null
      && expense.voidReason == null
      && expense.correctedSessionId == null
      && expense.payslipId == null
      && expense.isPrivate == (expense.category == 'salary' && isPaidByOwner(expense))
      && expense.createdAt == request.time
      && (expense.date == request.time || isBackdated(expense));
  }

  allow get: if isMissingDocument();
  allow read: if isOwner() || canReadExpense(resource.data);
  allow create: if isValidExpense(request.resource.data) && isAccounted(request.resource.data);

  match /{kind}/{photoId} {
    allow get: if isOwner() || canReadExpense(getBefore('expenses', expenseId));
    allow create: if isValidImage(kind)
      && isNew('expenses', expenseId)
      && getCommitted('expenses', expenseId).photoPath == getExpensePath() + '/photos/' + photoId;
  }
}
