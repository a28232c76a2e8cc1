// The server resolves a complaint with a rewash, and reopens one.
match /complaints/{complaintId} {
  function concernsServedOrder(complaint) {
    let order = getBefore('orders', complaint.orderId);
    return (isCashierOf(order.originBranchId) || isCashierOf(order.branchId))
      && complaint.orderCode == order.code
      && complaint.customerName == order.customerName
      && complaint.branchId == order.originBranchId;
  }

  function isNewlyOpened(complaint) {
    return complaint.status == 'open'
      && complaint.outcome == null
      && complaint.outcomeNote == ''
      && complaint.reopenReason == null
      && complaint.rewashOrder == null
      && complaint.previousRounds == []
      && hasExactly(complaint.timeline, ['open'])
      && isStamp(complaint.timeline.open)
      && complaint.createdAt == request.time;
  }

  function isValidNewComplaint(complaint) {
    return hasExactly(complaint, ['orderId', 'orderCode', 'customerName', 'branchId', 'text',
        'status', 'timeline', 'outcome', 'outcomeNote', 'reopenReason', 'rewashOrder',
        'previousRounds', 'createdAt'])
      && isId(complaintId)
      && isReason(complaint.text)
      && concernsServedOrder(complaint)
      && isNewlyOpened(complaint);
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
      && complaint.outcome in ['returned', 'compensated', 'explained']
      && isText(complaint.outcomeNote, 500);
  }

  function addsStatusStamp(before, complaint) {
    return complaint.timeline.diff(before.timeline).affectedKeys().hasOnly([complaint.status])
      && isStamp(complaint.timeline[complaint.status]);
  }

  function isValidUpdate(before, complaint) {
    return (isStart(before, complaint) || isResolution(before, complaint))
      && addsStatusStamp(before, complaint);
  }

  allow read: if isCashier();
  allow create: if isCashier() && isValidNewComplaint(request.resource.data);
  allow update: if isCashierOf(resource.data.branchId) && isValidUpdate(resource.data, request.resource.data);
}
