// A machine's status and a stock item's quantity change only together with a new log entry. The
// record's `lastLogId` names the entry, and the entry's rule checks the change.

function getLogPath(collection, id, logId) {
  return /databases/$(database)/documents/businesses/$(businessId)/$(collection)/$(id)/logs/$(logId);
}

function addsLog(collection, id) {
  let logPath = getLogPath(collection, id, request.resource.data.lastLogId);
  return !exists(logPath) && existsAfter(logPath);
}

function isNewEquipment(record) {
  return isOperatorOf(record.branchId)
    && exists(getPath('branches', record.branchId))
    && [record.archived, record.lastLogId, record.createdAt] == [false, null, request.time];
}

function isLogOf(record, logId) {
  let log = request.resource.data;
  return isOperatorOf(record.branchId)
    && record.lastLogId == logId
    && isAuthor(log)
    && isText(log.note, 500)
    && log.at == request.time;
}

match /machines/{machineId} {
  function isValidMachine(machine) {
    return hasExactly(machine, ['branchId', 'name', 'kind', 'status', 'statusChangedAt', 'orderId',
        'orderCode', 'note', 'archived', 'lastLogId', 'createdAt'])
      && isName(machine.name)
      && machine.kind in ['washer', 'dryer', 'iron', 'other']
      && machine.archived is bool;
  }

  function hasValidMachineStatus(machine) {
    return machine.statusChangedAt == request.time
      && (machine.status == 'broken' ? isReason(machine.note) : machine.note == '')
      && (machine.orderId == null
        ? machine.orderCode == null
        : machine.status == 'in_use' && machine.orderCode == getBefore('orders', machine.orderId).code);
  }

  allow get: if isMissingDocument();
  allow read: if isOwner() || isOperatorOf(resource.data.branchId);
  allow create: if isNewEquipment(request.resource.data)
    && isValidMachine(request.resource.data)
    && hasValidMachineStatus(request.resource.data)
    && request.resource.data.status == 'ok';
  allow update: if isOperatorOf(resource.data.branchId)
    && isValidMachine(request.resource.data)
    && (changesOnly(['name', 'kind', 'archived'])
      || (changesOnly(['status', 'statusChangedAt', 'orderId', 'orderCode', 'note', 'lastLogId'])
        && hasValidMachineStatus(request.resource.data)
        && addsLog('machines', machineId)));

  match /logs/{logId} {
    function isValidMachineLog(log, before, machine) {
      let transitions = {
        'started': [['ok', 'in_use']],
        'ended': [['in_use', 'ok']],
        'broken': [['ok', 'broken'], ['in_use', 'broken']],
        'repaired': [['broken', 'ok']]
      };
      let orderSource = log.event == 'started' ? machine : before;
      return isLogOf(machine, logId)
        && hasExactly(log, ['event', 'orderId', 'orderCode', 'note', 'startedAt', 'staffId', 'staffName', 'at'])
        && [before.status, machine.status] in transitions[log.event]
        && [log.orderId, log.orderCode, log.note] == [orderSource.orderId, orderSource.orderCode, machine.note]
        // The client's Date has millisecond precision.
        && (before.status == 'in_use'
          ? math.abs(log.startedAt.toMillis() - before.statusChangedAt.toMillis()) <= 1
          : log.startedAt == null);
    }

    allow read: if isOperatorOf(getBefore('machines', machineId).branchId);
    allow create: if isValidMachineLog(
      request.resource.data, getBefore('machines', machineId), getCommitted('machines', machineId));
  }
}

match /stockItems/{itemId} {
  function isStockQuantity(value) {
    return value is number && value >= 0 && value < 10000;
  }

  function isValidStockItem(item) {
    return hasExactly(item, ['branchId', 'name', 'unit', 'qty', 'lowAt', 'isLow', 'archived',
        'lastLogId', 'createdAt'])
      && isName(item.name)
      && isText(item.unit, 12) && item.unit != ''
      && isStockQuantity(item.qty)
      && isStockQuantity(item.lowAt)
      && item.isLow == (item.qty <= item.lowAt)
      && item.archived is bool;
  }

  allow get: if isMissingDocument();
  allow read: if isOwner() || isOperatorOf(resource.data.branchId);
  allow create: if isNewEquipment(request.resource.data) && isValidStockItem(request.resource.data);
  allow update: if isOperatorOf(resource.data.branchId)
    && isValidStockItem(request.resource.data)
    && (changesOnly(['name', 'unit', 'lowAt', 'isLow', 'archived'])
      || (changesOnly(['qty', 'isLow', 'lastLogId']) && addsLog('stockItems', itemId)));

  match /logs/{logId} {
    function isValidStockLog(log, before, item) {
      return isLogOf(item, logId)
        && hasExactly(log, ['kind', 'qty', 'deltaQty', 'note', 'staffId', 'staffName', 'at'])
        && log.qty == item.qty
        && math.round(log.deltaQty * 100.0) == math.round((item.qty - before.qty) * 100.0)
        && {'receive': log.deltaQty > 0, 'use': log.deltaQty < 0, 'correct': log.note != ''}[log.kind];
    }

    allow read: if isOperatorOf(getBefore('stockItems', itemId).branchId);
    allow create: if isValidStockLog(
      request.resource.data, getBefore('stockItems', itemId), getCommitted('stockItems', itemId));
  }
}
