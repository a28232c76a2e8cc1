// A client records one tender on a stored order. The server writes every other payment.
match /payments/{paymentId} {
  function hasPaymentFields(payment) {
    return hasExactly(payment, ['kind', 'method', 'amountIdr', 'tenderedIdr', 'reason', 'voidedPaymentId',
      'settlementId', 'orderId', 'orderCode', 'orderRevision', 'customerId', 'customerName', 'branchId',
      'sessionId', 'staffId', 'staffName', 'createdAt']);
  }

  // A payment stored under the id of another's void would prevent that void.
  function hasUnreservedId() {
    return isId(paymentId) && !paymentId.matches('.*-void');
  }

  function isOrdinaryTender(payment) {
    return payment.kind == 'payment'
      && payment.method in ['cash', 'qris', 'transfer', 'ewallet']
      && payment.reason == null
      && payment.voidedPaymentId == null
      && payment.settlementId == null;
  }

  function givesChange(payment) {
    return payment.method == 'cash' && payment.tenderedIdr > payment.amountIdr;
  }

  function hasValidAmounts(payment) {
    return isRupiah(payment.amountIdr)
      && payment.amountIdr > 0
      && isRupiah(payment.tenderedIdr)
      && (payment.tenderedIdr == payment.amountIdr || givesChange(payment));
  }

  function copiesOrderFields(payment, order) {
    return payment.orderCode == order.code
      && payment.orderRevision == order.revision
      && payment.branchId == order.branchId
      && payment.customerId == order.customerId
      && payment.customerName == order.customerName;
  }

  // The order's rule keeps its balance from going below 0.
  function paysOrder(payment) {
    let previousOrder = getBefore('orders', payment.orderId);
    let order = getCommitted('orders', payment.orderId);
    return isNextRevision(previousOrder, order)
      && order.revisionPaymentIds == [paymentId]
      && order.paidIdr == previousOrder.paidIdr + payment.amountIdr
      && copiesOrderFields(payment, order);
  }

  function isValidPayment(payment) {
    return isCashierOf(payment.branchId)
      && isAuthor(payment)
      && hasPaymentFields(payment)
      && hasUnreservedId()
      && isOrdinaryTender(payment)
      && hasValidAmounts(payment)
      && payment.createdAt == request.time
      && updatesCashSession(payment, paymentId, 'paymentTotalsIdr')
      && paysOrder(payment);
  }

  allow read: if isCashier();
  allow create: if isValidPayment(request.resource.data);
}
