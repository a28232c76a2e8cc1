match /transfers/{transferId} {
  function getAuthor() {
    return {'staffId': request.auth.uid, 'staffName': getStaff().name};
  }

  function isSending(transfer) {
    let order = getCommitted('orders', transfer.orderId);
    return isOperatorOf(order.branchId)
      && order.transferId == transferId
      && !(order.status in ['delivered', 'cancelled'])
      && transfer.toBranchId != order.branchId
      && exists(getPath('branches', transfer.toBranchId))
      && transfer == {
        'orderId': transfer.orderId, 'orderCode': order.code, 'customerName': order.customerName,
        'fromBranchId': order.branchId, 'toBranchId': transfer.toBranchId, 'status': 'sent',
        'sentBy': getAuthor(), 'closedBy': null, 'sentAt': request.time, 'receivedAt': null, 'recalledAt': null
      };
  }

  function isClosing(transfer, status, branchId, timeField) {
    return transfer.status == status
      && isOperatorOf(branchId)
      && changesOnly(['status', 'closedBy', timeField])
      && transfer.closedBy == getAuthor()
      && transfer[timeField] == request.time
      && getCommitted('orders', transfer.orderId).transferId == null;
  }

  allow read: if isOperator();
  allow create: if isSending(request.resource.data);
  allow update: if resource.data.status == 'sent'
    && (isClosing(request.resource.data, 'received', resource.data.toBranchId, 'receivedAt')
      || isClosing(request.resource.data, 'recalled', resource.data.fromBranchId, 'recalledAt'));
}
