match /transfers/{transferId} {
  function getAuthor() {
    return {'staffId': request.auth.uid, 'staffName': getStaff().name};
  }

  function sendsOpenOrder(transfer) {
    let order = getCommitted('orders', transfer.orderId);
    return order.transferId == transferId
      && !(order.status in ['delivered', 'cancelled'])
      && transfer.fromBranchId == order.branchId
      && transfer.orderCode == order.code
      && transfer.customerName == order.customerName;
  }

  function hasValidDestination(transfer) {
    return isId(transfer.toBranchId)
      && transfer.toBranchId != transfer.fromBranchId
      && exists(getPath('branches', transfer.toBranchId));
  }

  function isInTransit(transfer) {
    return transfer.status == 'sent'
      && transfer.closedBy == null
      && transfer.receivedAt == null
      && transfer.recalledAt == null;
  }

  function isSending(transfer) {
    return isOperatorOf(transfer.fromBranchId)
      && hasExactly(transfer, ['orderId', 'orderCode', 'customerName', 'fromBranchId', 'toBranchId',
        'status', 'sentBy', 'closedBy', 'sentAt', 'receivedAt', 'recalledAt'])
      && isId(transferId)
      && transfer.sentBy == getAuthor()
      && transfer.sentAt == request.time
      && isInTransit(transfer)
      && hasValidDestination(transfer)
      && sendsOpenOrder(transfer);
  }

  function isReceipt(transfer) {
    return transfer.status == 'received'
      && isOperatorOf(transfer.toBranchId)
      && changesOnly(['status', 'closedBy', 'receivedAt'])
      && transfer.receivedAt == request.time;
  }

  function isRecall(transfer) {
    return transfer.status == 'recalled'
      && isOperatorOf(transfer.fromBranchId)
      && changesOnly(['status', 'closedBy', 'recalledAt'])
      && transfer.recalledAt == request.time;
  }

  function isClosing(before, transfer) {
    return before.status == 'sent'
      && (isReceipt(transfer) || isRecall(transfer))
      && transfer.closedBy == getAuthor()
      && getCommitted('orders', transfer.orderId).transferId == null;
  }

  allow read: if isOperator();
  allow create: if isSending(request.resource.data);
  allow update: if isClosing(resource.data, request.resource.data);
}
