match /customers/{customerId} {
  function hasValidProfile(customer) {
    return isName(customer.name)
      && isText(customer.sortName, 160)
      && isText(customer.address, 500)
      && customer.searchTokens is list && customer.searchTokens.size() <= 250
      && (customer.phone == null || getCommitted('customerPhones', customer.phone).customerId == customerId);
  }

  function isValidNewCustomer(customer) {
    return hasValidProfile(customer) && customer == {
      'businessId': businessId, 'name': customer.name, 'phone': customer.phone, 'address': customer.address,
      'sortName': customer.sortName, 'searchTokens': customer.searchTokens,
      'points': 0, 'balanceIdr': 0, 'branchBalancesIdr': {}, 'deleted': false,
      'lastOrderId': null, 'lastOrderRevision': 0, 'lastServiceId': null,
      'lastActiveAt': request.time, 'createdAt': request.time
    };
  }

  function isProfileChange(before, customer) {
    return isCashier()
      && !before.deleted
      && changesOnly(['name', 'phone', 'address', 'sortName', 'searchTokens', 'deleted'])
      && hasValidProfile(customer)
      && (customer.deleted == false || (customer.deleted == true && before.balanceIdr == 0))
      && (before.phone in [null, customer.phone] || !existsAfter(getPath('customerPhones', before.phone)));
  }

  function getBalanceIn(order, branchId) {
    return order.branchId == branchId ? order.balanceIdr : 0;
  }

  function movesBranchBalance(previousBalances, balances, previousOrder, order, branchId) {
    return balances[branchId] - previousBalances.get(branchId, 0)
      == getBalanceIn(order, branchId) - getBalanceIn(previousOrder, branchId);
  }

  // The order's own rule checks who may make the revision.
  function followsOrderRevision(before, customer) {
    let order = getCommitted('orders', customer.lastOrderId);
    let previousOrder = getPreviousOrder(customer.lastOrderId, order);
    let totalFields = ['balanceIdr', 'branchBalancesIdr', 'points', 'lastOrderId', 'lastOrderRevision'];
    return [order.customerId, order.revision, order.revision]
        == [customerId, customer.lastOrderRevision, previousOrder.revision + 1]
      && customer.balanceIdr - before.balanceIdr == order.balanceIdr - previousOrder.balanceIdr
      && customer.points - before.points
        == order.pointsEarned - previousOrder.pointsEarned - getSpentPoints(order) + getSpentPoints(previousOrder)
      && customer.branchBalancesIdr.diff(before.branchBalancesIdr).affectedKeys()
        .hasOnly([order.branchId, previousOrder.branchId])
      && movesBranchBalance(before.branchBalancesIdr, customer.branchBalancesIdr, previousOrder, order, order.branchId)
      && (order.branchId == previousOrder.branchId
        || movesBranchBalance(before.branchBalancesIdr, customer.branchBalancesIdr, previousOrder, order, previousOrder.branchId))
      && (order.revision == 1
        ? changesOnly(totalFields.concat(['lastServiceId', 'lastActiveAt']))
          && !before.deleted
          && isText(customer.lastServiceId, 128)
          && customer.lastActiveAt == request.time
          && (order.pointsRedeemed == 0 || order.pointsRedeemed <= before.points)
        : changesOnly(totalFields));
  }

  function isValidUpdate(before, customer) {
    return customer.lastOrderId == before.lastOrderId && customer.lastOrderRevision == before.lastOrderRevision
      ? isProfileChange(before, customer)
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

match /pointsLedger/{entryId} {
  function isValidEntry(entry) {
    let order = getCommitted('orders', entry.orderId);
    let previousOrder = getPreviousOrder(entry.orderId, order);
    let idPrefix = entry.orderId + '-' + string(previousOrder.revision + 1);
    return entry.size() == 6
      && entry.delta != 0
      && [entry.customerId, entry.orderCode, entry.createdAt, order.revision]
        == [order.customerId, order.code, request.time, previousOrder.revision + 1]
      && [entryId, entry.delta, entry.reason] in [
        [idPrefix + '-earning', order.pointsEarned - previousOrder.pointsEarned, entry.delta > 0 ? 'earned' : 'reversed'],
        [idPrefix + '-redemption', getSpentPoints(previousOrder) - getSpentPoints(order), entry.delta > 0 ? 'returned' : 'redeemed']
      ];
  }

  allow read: if isCashier();
  allow create: if isCashier() && isValidEntry(request.resource.data);
}
