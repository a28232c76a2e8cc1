match /complaints/{complaintId} {
  function isValidNewComplaint(complaint) {
    let order = getBefore('orders', complaint.orderId);
    return hasExactly(complaint, ['orderId', 'orderCode', 'customerName', 'branchId', 'text',
        'status', 'timeline', 'outcome', 'outcomeNote', 'createdAt'])
      && [complaint.orderCode, complaint.customerName, complaint.branchId]
        == [order.code, order.customerName, order.branchId]
      && [complaint.status, complaint.outcome, complaint.outcomeNote, complaint.createdAt]
        == ['open', null, '', request.time]
      && isReason(complaint.text)
      && hasExactly(complaint.timeline, ['open'])
      && isStamp(complaint.timeline.open);
  }

  function isStart(before, complaint) {
    return before.status == 'open'
      && complaint.status == 'in_progress'
      && changesOnly(['status', 'timeline']);
  }

  function isResolution(before, complaint) {
    return before.status != 'resolved'
      && complaint.status == 'resolved'
      && changesOnly(['status', 'timeline', 'outcome', 'outcomeNote'])
      && complaint.outcome in ['rewashed', 'returned', 'compensated', 'explained']
      && isText(complaint.outcomeNote, 500);
  }

  function isValidUpdate(before, complaint) {
    return (isStart(before, complaint) || isResolution(before, complaint))
      && complaint.timeline.diff(before.timeline).affectedKeys().hasOnly([complaint.status])
      && isStamp(complaint.timeline[complaint.status]);
  }

  allow read: if isCashier();
  allow create: if isCashierOf(request.resource.data.branchId) && isValidNewComplaint(request.resource.data);
  allow update: if isCashierOf(resource.data.branchId) && isValidUpdate(resource.data, request.resource.data);
}
