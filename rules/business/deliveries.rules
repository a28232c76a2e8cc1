match /deliveries/{deliveryId} {
  function hasValidDestination(delivery) {
    return isReason(delivery.address)
      && isText(delivery.note, 500)
      && hasOptionalCoordinates(delivery);
  }

  function hasStatusFields(delivery) {
    return delivery.statusChangedAt == request.time
      && delivery.needsDriver == (delivery.status in ['unassigned', 'failed']);
  }

  function acceptsDeliveries(order) {
    return order.delivery && order.transferId == null && !(order.status in ['delivered', 'cancelled']);
  }

  function copiesDeliveryOrder(delivery, order) {
    return delivery.orderCode == order.code
      && delivery.orderState == (order.status == 'ready' ? 'ready' : 'in_progress')
      && delivery.branchId == order.branchId
      && delivery.customerName == order.customerName
      && delivery.customerPhone == order.customerPhone
      && delivery.balanceIdr == order.balanceIdr;
  }

  function isUnassigned(delivery) {
    return delivery.status == 'unassigned'
      && delivery.driverId == null
      && delivery.driverName == null
      && delivery.failureReason == null;
  }

  function isValidRequest(delivery) {
    let order = getCommitted('orders', delivery.orderId);
    return isCashierOf(order.branchId)
      && hasExactly(delivery, ['orderId', 'kind', 'orderCode', 'orderState', 'branchId',
        'customerName', 'customerPhone', 'balanceIdr', 'address', 'note', 'lat', 'lng', 'status',
        'statusChangedAt', 'needsDriver', 'driverId', 'driverName', 'failureReason', 'createdAt'])
      && delivery.kind in ['pickup', 'dropoff']
      && deliveryId == delivery.orderId + '-' + delivery.kind
      && delivery.createdAt == request.time
      && acceptsDeliveries(order)
      && copiesDeliveryOrder(delivery, order)
      && isUnassigned(delivery)
      && hasStatusFields(delivery)
      && hasValidDestination(delivery);
  }

  function setsStatus(status, otherFields) {
    return request.resource.data.status == status
      && changesOnly(otherFields.concat(['status', 'statusChangedAt', 'needsDriver']))
      && hasStatusFields(request.resource.data);
  }

  function isDestinationChange(delivery) {
    return changesOnly(['address', 'note', 'lat', 'lng']) && hasValidDestination(delivery);
  }

  function namesActiveDriver(delivery) {
    let driver = getBefore('staff', delivery.driverId);
    return driver.active && driver.role == 'driver' && delivery.driverName == driver.name;
  }

  function isAssignment(delivery) {
    return setsStatus('assigned', ['driverId', 'driverName', 'failureReason'])
      && delivery.failureReason == null
      && namesActiveDriver(delivery);
  }

  function isCashierChange(before, delivery) {
    return isCashierOf(before.branchId)
      && !(before.status in ['done', 'cancelled'])
      && (isDestinationChange(delivery) || isAssignment(delivery) || setsStatus('cancelled', []));
  }

  function isAssignee(delivery) {
    return isUser(delivery.driverId) && hasRoleIn(businessId, ['driver']);
  }

  function isFailure(delivery) {
    return setsStatus('failed', ['failureReason']) && isReason(delivery.failureReason);
  }

  function isDeliveryAdvance(before, delivery) {
    let nextStatuses = {'assigned': 'en_route', 'en_route': 'done'};
    return setsStatus(nextStatuses[before.status], ['failureReason'])
      && delivery.failureReason == null
      && (before.kind == 'pickup' || before.orderState in ['ready', 'delivered']);
  }

  function isDriverChange(before, delivery) {
    return isAssignee(before)
      && before.status in ['assigned', 'en_route']
      && (isFailure(delivery) || isDeliveryAdvance(before, delivery));
  }

  allow read: if isCashier() || isAssignee(resource.data);
  allow create: if isValidRequest(request.resource.data);
  // A new request has the id of the cancelled one, and so replaces it.
  allow update: if resource.data.status == 'cancelled' && isValidRequest(request.resource.data);
  allow update: if isDriverChange(resource.data, request.resource.data);
  allow update: if isCashierChange(resource.data, request.resource.data);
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
