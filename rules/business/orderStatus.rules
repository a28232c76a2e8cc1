// The advance of an order, as in domain/orders/orderStatus.js and workCredits.js.

function getNextOrderStatus(order) {
  let statusAfterWashing = order.requiresIroning ? 'ironing' : 'ready';
  let nextStatuses = {
    'received': order.requiresWashing ? 'washing' : statusAfterWashing,
    'washing': order.requiresWashing ? 'washed' : statusAfterWashing,
    'washed': statusAfterWashing,
    'ironing': order.requiresIroning ? 'ironed' : 'ready',
    'ironed': 'ready',
    'ready': 'delivered'
  };
  return nextStatuses[order.status];
}

function listCompletedStages(order, targetStatus) {
  let completesWashing = order.requiresWashing
    && order.status in ['received', 'washing']
    && targetStatus in ['washed', 'ready'];
  let completesIroning = order.requiresIroning
    && order.status != 'ironed'
    && targetStatus in ['ironed', 'ready'];
  return (completesWashing ? ['washing'] : [])
    .concat(completesIroning ? ['ironing'] : [])
    .concat(targetStatus == 'ready' ? ['packing'] : []);
}

function isWorkCredit(credit, branchId) {
  let worker = getBefore('staff', credit.staffId);
  return worker.active
    && credit == {'staffId': credit.staffId, 'staffName': worker.name, 'at': request.time, 'branchId': branchId};
}

function creditsCompletedStages(before, order) {
  let stages = listCompletedStages(before, order.status);
  let credits = order.workCredits;
  return credits.diff(before.workCredits).affectedKeys() == stages.toSet()
    && (!('washing' in stages) || isWorkCredit(credits.washing, before.branchId))
    && (!('ironing' in stages) || isWorkCredit(credits.ironing, before.branchId))
    && (!('packing' in stages) || isWorkCredit(credits.packing, before.branchId));
}

function isAdvance(before, order) {
  return isOperatorOf(before.branchId)
    && changesOnly(['status', 'timeline', 'workCredits'])
    && !before.isUnweighed
    && !(before.status in ['delivered', 'cancelled'])
    && order.status in [getNextOrderStatus(before), 'ready']
    && order.timeline.diff(before.timeline).affectedKeys().hasOnly([order.status])
    && isStamp(order.timeline[order.status])
    && creditsCompletedStages(before, order);
}
