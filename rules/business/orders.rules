// The server creates, edits and cancels orders. A client makes two kinds of revision: a payment and
// the receipt of a transfer. The customer, the payment and the points entry of that commit name the
// revision, and their own rules check their amounts against it.

function isNextRevision(previousOrder, order) {
  return order.revision == previousOrder.revision + 1;
}

function getEarningEntryId(orderId, order) {
  return orderId + '-' + string(order.revision) + '-earning';
}

match /orders/{orderId} {
  function getBusinessPointsPerIdr() {
    return get(/databases/$(database)/documents/businesses/$(businessId)).data.pointsPerIdr;
  }

  // As in calculateEarnedPoints, the last factor offsets the rounding error of the product.
  function getEarnedPoints(order) {
    return order.hasBalance || order.driverHeldIdr > 0 || order.isOpeningDebt
      ? 0
      : math.floor(float(order.paidIdr) * order.pointsPerIdr * 1.0000000000000004);
  }

  // The rate follows the business's until the balance reaches 0.
  function hasPointsRateInForce(before, order) {
    return order.pointsPerIdr == (before.hasBalance ? getBusinessPointsPerIdr() : before.pointsPerIdr);
  }

  function isRevision(before, order) {
    let customer = getCommitted('customers', order.customerId);
    return order.revision is int
      && isNextRevision(before, order)
      && hasPointsRateInForce(before, order)
      && customer.lastOrderId == orderId
      && customer.lastOrderRevision == order.revision;
  }

  function listsOneNewPayment(order) {
    let payment = getCommitted('payments', order.revisionPaymentIds[0]);
    return order.revisionPaymentIds.size() == 1
      && payment.orderId == orderId
      && payment.orderRevision == order.revision;
  }

  function reducesBalanceByPaidAmount(before, order) {
    return isRupiah(order.paidIdr)
      && isRupiah(order.balanceIdr)
      && before.balanceIdr - order.balanceIdr == order.paidIdr - before.paidIdr
      && order.hasBalance == (order.balanceIdr > 0);
  }

  function recordsEarnedPoints(order) {
    return order.pointsEarned is int
      && order.pointsEarned == getEarnedPoints(order)
      && (order.pointsEarned == 0 || existsAfter(getPath('pointsLedger', getEarningEntryId(orderId, order))));
  }

  function isPayment(before, order) {
    return isCashierOf(before.branchId)
      && changesOnly(['revision', 'revisionPaymentIds', 'pointsPerIdr', 'paidIdr', 'balanceIdr',
        'hasBalance', 'pointsEarned'])
      && listsOneNewPayment(order)
      && reducesBalanceByPaidAmount(before, order)
      && recordsEarnedPoints(order)
      && isRevision(before, order);
  }

  // The transfer's own rule checks who sends, receives or recalls it.
  function isTransferStart(order) {
    let transfer = getCommitted('transfers', order.transferId);
    return changesOnly(['transferId']) && transfer.orderId == orderId && transfer.status == 'sent';
  }

  function isTransferReceipt(before, order, transfer) {
    return transfer.status == 'received'
      && changesOnly(['revision', 'revisionPaymentIds', 'pointsPerIdr', 'transferId', 'branchId', 'rackCode'])
      && order.revisionPaymentIds == []
      && order.branchId == transfer.toBranchId
      && order.rackCode == ''
      && isRevision(before, order);
  }

  function isTransferRecall(transfer) {
    return transfer.status == 'recalled' && changesOnly(['transferId']);
  }

  function isTransferEnd(before, order) {
    let transfer = getCommitted('transfers', before.transferId);
    return order.transferId == null
      && (isTransferRecall(transfer) || isTransferReceipt(before, order, transfer));
  }

  function getPhotoPath(photoId) {
    return 'businesses/' + businessId + '/orders/' + orderId + '/photos/' + photoId;
  }

  function appendsPhotoPath(before, order) {
    let photoId = order.photoPaths[before.photoPaths.size()].split('/')[5];
    return before.photoPaths.size() < 10
      && isId(photoId)
      && order.photoPaths == before.photoPaths.concat([getPhotoPath(photoId)]);
  }

  function isDetailChange(before, order) {
    return isOperatorOf(before.branchId)
      && changesOnly(['rackCode', 'photoPaths'])
      && isText(order.rackCode, 80)
      && (order.photoPaths == before.photoPaths || appendsPhotoPath(before, order));
  }

  // The changed field selects the one rule to evaluate.
  function isValidUpdate(before, order) {
    return before.transferId != null ? isTransferEnd(before, order)
      : order.transferId != null ? isTransferStart(order)
      : order.paidIdr != before.paidIdr ? isPayment(before, order)
      : order.status != before.status ? isAdvance(before, order)
      : isDetailChange(before, order);
  }

  allow read: if isOperator();
  allow update: if isValidUpdate(resource.data, request.resource.data);

  match /{kind}/{photoId} {
    function isListedPhoto(order) {
      return isOperatorOf(order.branchId) && getPhotoPath(photoId) in order.photoPaths;
    }

    allow get: if isOperator();
    allow create: if isValidImage(kind) && isListedPhoto(getCommitted('orders', orderId));
  }
}
