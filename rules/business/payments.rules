match /payments/{paymentId} {
  function isTender(payment, order) {
    return payment.amountIdr > 0
      && order.status != 'cancelled'
      && order.paidIdr <= order.totalIdr
      && isRupiah(payment.tenderedIdr)
      && (payment.tenderedIdr == payment.amountIdr
        || (payment.method == 'cash' && payment.tenderedIdr > payment.amountIdr))
      && payment.reason == null
      && payment.voidedPaymentId == null;
  }

  // The derived id makes a second void an update, which no rule allows.
  function isVoid(payment, order) {
    let original = getBefore('payments', payment.voidedPaymentId);
    return paymentId == payment.voidedPaymentId + '-void'
      && [original.kind, original.orderId, original.sessionId, original.method, -original.amountIdr]
        == ['payment', payment.orderId, payment.sessionId, payment.method, payment.amountIdr]
      && order.status != 'cancelled'
      && !order.hasRefund;
  }

  function isRefund(payment, before) {
    return payment.kind == 'refund'
      && payment.amountIdr == -before.refundDueIdr
      && payment.voidedPaymentId == null;
  }

  function isReversal(payment, before, order) {
    return payment.amountIdr < 0
      && payment.tenderedIdr == null
      && isReason(payment.reason)
      && (payment.kind == 'void' ? isVoid(payment, order) : isRefund(payment, before));
  }

  function updatesOrder(payment) {
    let order = getCommitted('orders', payment.orderId);
    let before = getPreviousOrder(payment.orderId, order);
    return [order.lastPaymentId, order.revision, order.revision, order.paidIdr, order.hasRefund,
            order.branchId, order.code, order.customerId, order.customerName]
        == [paymentId, payment.orderRevision, before.revision + 1, before.paidIdr + payment.amountIdr,
            before.hasRefund || payment.kind == 'refund',
            payment.branchId, payment.orderCode, payment.customerId, payment.customerName]
      && (payment.kind == 'payment' ? isTender(payment, order) : isReversal(payment, before, order));
  }

  // Each of the 17 fields is read by this rule, so the count excludes any other field.
  function isValidPayment(payment) {
    return payment.size() == 17
      && isCashierOf(payment.branchId)
      && isAuthor(payment)
      && payment.method in ['cash', 'qris', 'transfer', 'ewallet']
      && payment.amountIdr is int
      && (payment.settlementId == null || isText(payment.settlementId, 128))
      && payment.createdAt == request.time
      && updatesCashSession(payment, paymentId, 'paymentTotalsIdr')
      && updatesOrder(payment);
  }

  allow read: if isCashier();
  allow create: if isValidPayment(request.resource.data);
}
