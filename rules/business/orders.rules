// Every change to an order's money increments `revision`. The customer, the payment and the points
// entries of that commit name the revision, and their own rules check their amounts against it.

// Returns the order before this commit, or zero amounts for a new order.
function getPreviousOrder(orderId, order) {
  return order.revision == 1
    ? {'revision': isNew('orders', orderId) ? 0 : 1, 'status': 'received', 'branchId': order.branchId,
       'paidIdr': 0, 'balanceIdr': 0, 'pointsEarned': 0, 'pointsRedeemed': 0, 'hasRefund': false}
    : getBefore('orders', orderId);
}

function getSpentPoints(order) {
  return order.status == 'cancelled' ? 0 : order.pointsRedeemed;
}

match /orderCounters/{branchId} {
  function isNextNumber(counter) {
    return hasExactly(counter, ['lastNumber', 'lastOrderId'])
      && counter.lastNumber is int
      && counter.lastNumber == (resource == null ? 0 : resource.data.lastNumber) + 1
      && isNew('orders', counter.lastOrderId)
      && getCommitted('orders', counter.lastOrderId).branchId == branchId;
  }

  allow get: if isCashier();
  allow create, update: if isCashierOf(branchId) && isNextNumber(request.resource.data);
}

match /orders/{orderId} {
  function getPointsPerIdr() {
    return get(/databases/$(database)/documents/businesses/$(businessId)).data.pointsPerIdr;
  }

  // Checking each line would exceed the limit of 1,000 expressions, so the server audits lines.
  function hasValidPricing(order) {
    return order.lines is list && order.lines.size() > 0 && order.lines.size() <= 50
      && order.requiresIroning is bool
      && isRupiah(order.subtotalIdr)
      && isRupiah(order.discountIdr)
      && isRupiah(order.pointsRedeemed)
      && isRupiah(order.totalIdr)
      && order.totalIdr == order.subtotalIdr - order.discountIdr - order.redeemedValueIdr;
  }

  function hasValidBalance(order, owedIdr, pointsPerIdr) {
    return order.paidIdr is int
      && [order.pointsPerIdr, order.hasBalance, order.balanceIdr, order.refundDueIdr, order.pointsEarned]
        == (owedIdr > order.paidIdr
          ? [pointsPerIdr, true, owedIdr - order.paidIdr, 0, 0]
          : [pointsPerIdr, false, 0, order.paidIdr - owedIdr,
             owedIdr * int(math.round(pointsPerIdr * 1000000.0)) / 1000000]);
  }

  function hasPayment(order) {
    let payment = getCommitted('payments', order.lastPaymentId);
    return payment.orderId == orderId && payment.orderRevision == order.revision;
  }

  function hasPointsEntry(order, kind) {
    return existsAfter(getPath('pointsLedger', orderId + '-' + string(order.revision) + kind));
  }

  function updatesCustomer(order, previousSpentPoints, previousEarnedPoints) {
    let customer = getCommitted('customers', order.customerId);
    return customer.lastOrderId == orderId
      && customer.lastOrderRevision == order.revision
      && (getSpentPoints(order) == previousSpentPoints || hasPointsEntry(order, '-redemption'))
      && (order.pointsEarned == previousEarnedPoints || hasPointsEntry(order, '-earning'));
  }

  function hasNextCode(order) {
    let counter = getCommitted('orderCounters', order.branchId);
    let number = string(counter.lastNumber);
    return counter.lastOrderId == orderId
      && order.code == getBefore('branches', order.branchId).codePrefix + '-'
        + (counter.lastNumber < 1000 ? '000'[number.size() - 1:3] : '') + number;
  }

  function redeemsPoints(order) {
    return [order.rewardId, order.rewardName, order.redeemedValueIdr] == [null, null, order.pointsRedeemed];
  }

  function redeemsReward(order) {
    let reward = getBefore('rewards', order.rewardId);
    return order.pointsRedeemed == reward.costPoints
      && order.rewardName == reward.name
      && order.redeemedValueIdr >= 0
      && order.redeemedValueIdr <= reward.discountIdr;
  }

  // Each of the 40 fields is read by this rule, so the count excludes any other field.
  function isValidNewOrder(order) {
    return order.size() == 40
      && [order.status, order.revision, order.originBranchId, order.cashierId, order.corrections,
          order.lastCorrectionId, order.cancelReason, order.hasRefund, order.transferId,
          order.rackCode, order.photoPaths, order.createdAt, order.timeline.size()]
        == ['received', 1, order.branchId, request.auth.uid, {},
            null, null, false, null,
            '', [], request.time, 1]
      && isStamp(order.timeline.received)
      && isText(order.customerName, 80)
      && (order.customerPhone == null || isText(order.customerPhone, 16))
      && order.searchTokens is list && order.searchTokens.size() <= 250
      && (order.pieceCount == null || order.pieceCount is int)
      && isText(order.fragrance, 80)
      && isText(order.note, 500)
      && order.dueAt is timestamp
      && order.delivery is bool
      && hasNextCode(order)
      && hasValidPricing(order)
      && (order.rewardId == null ? redeemsPoints(order) : redeemsReward(order))
      && hasValidBalance(order, order.totalIdr, getPointsPerIdr())
      && (order.paidIdr == 0 ? order.lastPaymentId == null : hasPayment(order))
      && updatesCustomer(order, 0, 0);
  }

  function isRevision(before, order, fields) {
    return changesOnly(fields.concat(['revision', 'balanceIdr', 'hasBalance', 'refundDueIdr', 'pointsPerIdr', 'pointsEarned']))
      && order.revision == before.revision + 1
      && hasValidBalance(
        order,
        order.status == 'cancelled' ? 0 : order.totalIdr,
        before.balanceIdr == 0 ? before.pointsPerIdr : getPointsPerIdr())
      && updatesCustomer(order, getSpentPoints(before), before.pointsEarned);
  }

  function addsTimelineEntry(before, order) {
    return order.timeline.diff(before.timeline).affectedKeys().hasOnly([order.status])
      && isStamp(order.timeline[order.status]);
  }

  function isAdvance(before, order) {
    let nextStatuses = {
      'received': 'washing',
      'washing': 'washed',
      'washed': before.requiresIroning ? 'ironing' : 'ready',
      'ironing': 'ironed',
      'ironed': 'ready',
      'ready': 'delivered'
    };
    return isOperatorOf(before.branchId)
      && changesOnly(['status', 'timeline'])
      && order.status == nextStatuses[before.status]
      && addsTimelineEntry(before, order);
  }

  function isCancellation(before, order) {
    return isOwner()
      && before.status in ['received', 'washing', 'washed', 'ironing', 'ironed']
      && isReason(order.cancelReason)
      && addsTimelineEntry(before, order)
      && isRevision(before, order, ['status', 'timeline', 'cancelReason']);
  }

  function isPaymentChange(before, order) {
    return isCashierOf(before.branchId)
      && hasPayment(order)
      && isRevision(before, order, ['paidIdr', 'lastPaymentId', 'hasRefund']);
  }

  function addsCorrection(before, order) {
    let correction = order.corrections[order.lastCorrectionId];
    return !(order.lastCorrectionId in before.corrections)
      && order.corrections.diff(before.corrections).affectedKeys().hasOnly([order.lastCorrectionId])
      && correction.size() == 6
      && isAuthor(correction)
      && isReason(correction.reason)
      && [correction.at, correction.previousTotalIdr, correction.totalIdr]
        == [request.time, before.totalIdr, order.totalIdr];
  }

  function isCorrection(before, order) {
    return isCashierOf(before.branchId)
      && before.status == 'received'
      && addsCorrection(before, order)
      && hasValidPricing(order)
      && order.discountIdr <= before.discountIdr
      && order.pointsRedeemed <= before.pointsRedeemed
      && (redeemsPoints(order)
        || [order.rewardId, order.rewardName, order.pointsRedeemed, order.redeemedValueIdr]
          == [before.rewardId, before.rewardName, before.pointsRedeemed, before.redeemedValueIdr])
      && (order.refundDueIdr <= before.refundDueIdr || isOwner())
      && isRevision(before, order, ['lines', 'requiresIroning', 'subtotalIdr', 'discountIdr',
        'pointsRedeemed', 'redeemedValueIdr', 'rewardId', 'rewardName', 'totalIdr', 'corrections',
        'lastCorrectionId']);
  }

  // The transfer's own rule checks who sends, receives or recalls it.
  function isTransferStart(order) {
    let transfer = getCommitted('transfers', order.transferId);
    return changesOnly(['transferId']) && transfer.orderId == orderId && transfer.status == 'sent';
  }

  function isTransferEnd(before, order) {
    let transfer = getCommitted('transfers', before.transferId);
    return order.transferId == null && (transfer.status == 'received'
      ? order.branchId == transfer.toBranchId
        && order.rackCode == ''
        && isRevision(before, order, ['transferId', 'branchId', 'rackCode'])
      : transfer.status == 'recalled' && changesOnly(['transferId']));
  }

  function isDetailChange(before, order) {
    return isOperatorOf(before.branchId)
      && changesOnly(['rackCode', 'photoPaths', 'delivery'])
      && isText(order.rackCode, 80)
      && order.photoPaths is list
      && order.photoPaths.size() <= 10
      && order.photoPaths.hasAll(before.photoPaths)
      && (order.delivery == before.delivery || (order.delivery is bool && isCashier()));
  }

  // The changed field selects the one rule to evaluate.
  function isValidUpdate(before, order) {
    return before.transferId != null ? isTransferEnd(before, order)
      : order.transferId != null ? isTransferStart(order)
      : order.paidIdr != before.paidIdr ? isPaymentChange(before, order)
      : order.lastCorrectionId != before.lastCorrectionId ? isCorrection(before, order)
      : order.status == before.status ? isDetailChange(before, order)
      : order.status == 'cancelled' ? isCancellation(before, order)
      : isAdvance(before, order);
  }

  allow read: if isOperator();
  allow create: if isCashierOf(request.resource.data.branchId) && isValidNewOrder(request.resource.data);
  allow update: if isValidUpdate(resource.data, request.resource.data);

  match /{kind}/{photoId} {
    function isListedPhoto(order) {
      return isOperatorOf(order.branchId)
        && ('businesses/' + businessId + '/orders/' + orderId + '/photos/' + photoId) in order.photoPaths;
    }

    allow get: if isOperator();
    allow create: if isValidImage(kind) && isListedPhoto(getCommitted('orders', orderId));
  }
}
