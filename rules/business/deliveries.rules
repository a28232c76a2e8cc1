match /deliveries/{deliveryId} {
  function hasValidDestination(delivery) {
    return isReason(delivery.address)
      && isText(delivery.note, 500)
      && ([delivery.lat, delivery.lng] == [null, null] || hasCoordinates(delivery));
  }

  function hasStatusFields(delivery) {
    return delivery.statusChangedAt == request.time
      && delivery.needsDriver == (delivery.status in ['unassigned', 'failed']);
  }

  function isValidRequest(delivery) {
    let order = getCommitted('orders', delivery.orderId);
    return isCashierOf(order.branchId)
      && hasExactly(delivery, ['orderId', 'kind', 'orderCode', 'orderState', 'branchId',
        'customerName', 'customerPhone', 'balanceIdr', 'address', 'note', 'lat', 'lng', 'status',
        'statusChangedAt', 'needsDriver', 'driverId', 'driverName', 'failureReason', 'createdAt'])
      && delivery.kind in ['pickup', 'dropoff']
      && deliveryId == delivery.orderId + '-' + delivery.kind
      && order.delivery && order.transferId == null && !(order.status in ['delivered', 'cancelled'])
      && [delivery.orderCode, delivery.branchId, delivery.customerName, delivery.customerPhone, delivery.balanceIdr]
        == [order.code, order.branchId, order.customerName, order.customerPhone, order.balanceIdr]
      && delivery.orderState == (order.status == 'ready' ? 'ready' : 'in_progress')
      && [delivery.status, delivery.driverId, delivery.driverName, delivery.failureReason, delivery.createdAt]
        == ['unassigned', null, null, null, request.time]
      && hasStatusFields(delivery)
      && hasValidDestination(delivery);
  }

  function changesStatusAnd(fields) {
    return changesOnly(fields.concat(['status', 'statusChangedAt', 'needsDriver']))
      && hasStatusFields(request.resource.data);
  }

  function isAssignment(delivery) {
    let driver = getBefore('staff', delivery.driverId);
    return changesStatusAnd(['driverId', 'driverName', 'failureReason'])
      && [delivery.status, delivery.driverName, delivery.failureReason] == ['assigned', driver.name, null]
      && driver.active && driver.role == 'driver';
  }

  function isCashierChange(before, delivery) {
    return isCashierOf(before.branchId)
      && !(before.status in ['done', 'cancelled'])
      && ((changesOnly(['address', 'note', 'lat', 'lng']) && hasValidDestination(delivery))
        || (delivery.status == 'cancelled' ? changesStatusAnd([]) : isAssignment(delivery)));
  }

  function isAssignee(delivery) {
    return isUser(delivery.driverId) && hasRoleIn(businessId, ['driver']);
  }

  function isDriverChange(before, delivery) {
    return isAssignee(before)
      && before.status in ['assigned', 'en_route']
      && changesStatusAnd(['failureReason'])
      && (delivery.status == 'failed'
        ? isReason(delivery.failureReason)
        : delivery.failureReason == null
          && delivery.status == (before.status == 'assigned' ? 'en_route' : 'done')
          && (before.kind == 'pickup' || before.orderState in ['ready', 'delivered']));
  }

  allow read: if isCashier() || isAssignee(resource.data);
  allow create: if isValidRequest(request.resource.data);
  allow update: if resource.data.status == 'cancelled'
    ? isValidRequest(request.resource.data)
    : isDriverChange(resource.data, request.resource.data)
      || isCashierChange(resource.data, request.resource.data);
}

match /driverPositions/{driverId} {
  function isOwnPosition() {
    return isUser(driverId) && hasRoleIn(businessId, ['driver']);
  }

  function isValidPosition(position) {
    return hasExactly(position, ['driverId', 'lat', 'lng', 'at'])
      && position.driverId == driverId
      && position.at == request.time
      && hasCoordinates(position);
  }

  allow read: if isCashier();
  allow get, delete: if isOwnPosition();
  allow create, update: if isOwnPosition() && isValidPosition(request.resource.data);
}
