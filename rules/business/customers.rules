match /customers/{customerId} {
  function ownsPhoneLookup(customer) {
    return getCommitted('customerPhones', customer.phone).customerId == customerId;
  }

  function hasValidProfile(customer) {
    return isName(customer.name)
      && isText(customer.sortName, 160)
      && isText(customer.address, 500)
      && isTextList(customer.searchTokens, 400, 4000)
      && (customer.phone == null || (isText(customer.phone, 16) && ownsPhoneLookup(customer)));
  }

  function hasNoOrders(customer) {
    return customer.points == 0
      && customer.balanceIdr == 0
      && customer.branchBalancesIdr == {}
      && customer.lastOrderId == null
      && customer.lastOrderRevision == 0
      && customer.orderCount == 0
      && customer.totalSpendIdr == 0
      && customer.lastServiceId == null
      && customer.lastFragrance == ''
      && customer.lastVisitAt == null;
  }

  function isValidNewCustomer(customer) {
    return hasExactly(customer, ['businessId', 'name', 'phone', 'address', 'sortName', 'searchTokens',
        'points', 'balanceIdr', 'branchBalancesIdr', 'lastOrderId', 'lastOrderRevision', 'orderCount',
        'totalSpendIdr', 'lastServiceId', 'lastFragrance', 'lastVisitAt', 'lastActiveAt', 'deleted',
        'mergedIntoId', 'mergingCustomerId', 'lastGreetedAt', 'lastDestination', 'prepaid', 'createdAt'])
      && isId(customerId)
      && customer.businessId == businessId
      && hasValidProfile(customer)
      && hasNoOrders(customer)
      && customer.deleted == false
      && customer.mergedIntoId == null
      && customer.mergingCustomerId == null
      && customer.lastGreetedAt == null
      && customer.lastDestination == null
      && customer.prepaid == null
      && customer.lastActiveAt == request.time
      && customer.createdAt == request.time;
  }

  function releasesPreviousPhone(before, customer) {
    return before.phone in [null, customer.phone] || !existsAfter(getPath('customerPhones', before.phone));
  }

  function isProfileChange(before, customer) {
    return isCashier()
      && !before.deleted
      && changesOnly(['name', 'phone', 'address', 'sortName', 'searchTokens'])
      && hasValidProfile(customer)
      && releasesPreviousPhone(before, customer);
  }

  function isGreeting(before, customer) {
    return isCashier()
      && !before.deleted
      && changesOnly(['lastGreetedAt'])
      && customer.lastGreetedAt == request.time;
  }

  function getBalanceIn(order, branchId) {
    return order.branchId == branchId ? order.balanceIdr : 0;
  }

  function followsBranchBalance(previousBalances, balances, previousOrder, order, branchId) {
    return balances[branchId] - previousBalances.get(branchId, 0)
      == getBalanceIn(order, branchId) - getBalanceIn(previousOrder, branchId);
  }

  function followsBranchBalances(previousBalances, balances, previousOrder, order) {
    return balances.diff(previousBalances).affectedKeys().hasOnly([order.branchId, previousOrder.branchId])
      && followsBranchBalance(previousBalances, balances, previousOrder, order, order.branchId)
      && (order.branchId == previousOrder.branchId
        || followsBranchBalance(previousBalances, balances, previousOrder, order, previousOrder.branchId));
  }

  // The order's own rule checks who may make the revision.
  function followsOrderRevision(before, customer) {
    let previousOrder = getBefore('orders', customer.lastOrderId);
    let order = getCommitted('orders', customer.lastOrderId);
    return changesOnly(['balanceIdr', 'branchBalancesIdr', 'points', 'lastOrderId', 'lastOrderRevision'])
      && isNextRevision(previousOrder, order)
      && order.customerId == customerId
      && order.revision == customer.lastOrderRevision
      && customer.balanceIdr - before.balanceIdr == order.balanceIdr - previousOrder.balanceIdr
      && customer.points - before.points == order.pointsEarned - previousOrder.pointsEarned
      && followsBranchBalances(before.branchBalancesIdr, customer.branchBalancesIdr, previousOrder, order);
  }

  function isValidUpdate(before, customer) {
    return customer.lastOrderId == before.lastOrderId && customer.lastOrderRevision == before.lastOrderRevision
      ? isProfileChange(before, customer) || isGreeting(before, customer)
      : followsOrderRevision(before, customer);
  }

  allow read: if isCashier();
  allow create: if isCashier() && isValidNewCustomer(request.resource.data);
  allow update: if isValidUpdate(resource.data, request.resource.data);
}

// A lookup has no update rule, so a phone number belongs to one customer.
match /customerPhones/{phone} {
  allow get: if isCashier();
  allow create: if isCashier()
    && phone.matches('[+][0-9]{5,15}')
    && hasExactly(request.resource.data, ['customerId'])
    && getCommitted('customers', request.resource.data.customerId).phone == phone;
  allow delete: if isCashier() && getCommitted('customers', resource.data.customerId).phone != phone;
}

// A client writes only the points that its payment earns. The server writes every other entry.
match /pointsLedger/{entryId} {
  function isEarningOfRevision(entry) {
    let previousOrder = getBefore('orders', entry.orderId);
    let order = getCommitted('orders', entry.orderId);
    return isNextRevision(previousOrder, order)
      && entryId == getEarningEntryId(entry.orderId, order)
      && entry.customerId == order.customerId
      && entry.orderCode == order.code
      && entry.delta == order.pointsEarned - previousOrder.pointsEarned;
  }

  function isValidEntry(entry) {
    return hasExactly(entry, ['customerId', 'orderId', 'orderCode', 'delta', 'reason', 'createdAt'])
      && entry.reason == 'earned'
      && entry.delta is int
      && entry.delta > 0
      && entry.createdAt == request.time
      && isEarningOfRevision(entry);
  }

  allow read: if isCashier();
  allow create: if isCashier() && isValidEntry(request.resource.data);
}
