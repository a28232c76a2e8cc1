// A machine's status, a stock item's quantity and `archived` change only together with a new log
// entry. The record's `lastLogId` names the entry, and the entry's rule checks the change.

function getLogPath(collection, id, logId) {
  return /databases/$(database)/documents/businesses/$(businessId)/$(collection)/$(id)/logs/$(logId);
}

function addsLog(collection, id) {
  let logPath = getLogPath(collection, id, request.resource.data.lastLogId);
  return !exists(logPath) && existsAfter(logPath);
}

function isNewEquipment(record, id) {
  return isOperatorOf(record.branchId)
    && isId(id)
    && exists(getPath('branches', record.branchId))
    && record.archived == false
    && record.createdAt == request.time;
}

function isLogOf(record, logId) {
  let log = request.resource.data;
  return isOperatorOf(record.branchId)
    && isId(logId)
    && record.lastLogId == logId
    && isAuthor(log)
    && isText(log.note, 500)
    && log.at == request.time;
}

function getArchiveKind(record) {
  return record.archived ? 'equipmentArchive' : 'equipmentRestore';
}

function isAuditedArchiveChange(collection, id) {
  let record = request.resource.data;
  let auditEventId = record.lastLogId + '-' + getArchiveKind(record);
  return changesOnly(['archived', 'lastLogId'])
    && isOwner()
    && addsLog(collection, id)
    && isNew('auditEvents', auditEventId)
    && id in getCommitted('auditEvents', auditEventId).values();
}

function isArchiveLog(before, record, logId) {
  let log = request.resource.data;
  return hasExactly(log, ['archived', 'note', 'staffId', 'staffName', 'at'])
    && isLogOf(record, logId)
    && log.archived == record.archived
    && before.archived != record.archived;
}

match /auditEvents/{auditEventId} {
  function isArchiveEvent(auditEvent, collection, idField) {
    let record = getCommitted(collection, auditEvent[idField]);
    return hasExactly(auditEvent, ['kind', 'group', 'isMoney', 'isReviewed', 'branchId', idField, 'staffId',
        'staffName', 'amountIdr', 'reason', 'subject', 'at'])
      && getBefore(collection, auditEvent[idField]).archived != record.archived
      && auditEvent.kind == getArchiveKind(record)
      && auditEventId == record.lastLogId + '-' + auditEvent.kind
      && auditEvent.group == 'other'
      && auditEvent.isMoney == false
      && auditEvent.isReviewed == false
      && auditEvent.branchId == record.branchId
      && auditEvent.amountIdr == null
      && auditEvent.reason == ''
      && auditEvent.subject == record.name
      && isAuthor(auditEvent)
      && auditEvent.at == request.time;
  }

  allow create: if 'machineId' in request.resource.data && isArchiveEvent(request.resource.data, 'machines', 'machineId');
  allow create: if 'itemId' in request.resource.data && isArchiveEvent(request.resource.data, 'stockItems', 'itemId');
}

match /machines/{machineId} {
  function isValidMachine(machine) {
    return hasExactly(machine, ['branchId', 'name', 'kind', 'status', 'statusChangedAt', 'orderId',
        'orderCode', 'note', 'archived', 'lastLogId', 'createdAt'])
      && isName(machine.name)
      && machine.kind in ['washer', 'dryer', 'iron', 'other']
      && machine.archived is bool;
  }

  function hasValidFaultNote(machine) {
    return machine.status == 'broken' ? isReason(machine.note) : machine.note == '';
  }

  function hasNoOrder(machine) {
    return machine.orderId == null && machine.orderCode == null;
  }

  function isRunningOrder(machine) {
    let order = getBefore('orders', machine.orderId);
    return machine.status == 'in_use'
      && machine.orderCode == order.code
      && order.branchId == machine.branchId
      && order.transferId == null;
  }

  function hasValidMachineStatus(machine) {
    return machine.statusChangedAt == request.time
      && hasValidFaultNote(machine)
      && (hasNoOrder(machine) || isRunningOrder(machine));
  }

  function isLoggedStatusChange(machine) {
    return changesOnly(['status', 'statusChangedAt', 'orderId', 'orderCode', 'note', 'lastLogId'])
      && !machine.archived
      && hasValidMachineStatus(machine)
      && addsLog('machines', machineId);
  }

  allow get: if isMissingDocument();
  allow read: if isOwner() || isOperatorOf(resource.data.branchId);
  allow create: if isNewEquipment(request.resource.data, machineId)
    && isValidMachine(request.resource.data)
    && hasValidMachineStatus(request.resource.data)
    && request.resource.data.lastLogId == null
    && request.resource.data.status == 'ok';
  allow update: if isOperatorOf(resource.data.branchId)
    && isValidMachine(request.resource.data)
    && (changesOnly(['name', 'kind'])
      || isLoggedStatusChange(request.resource.data)
      || isAuditedArchiveChange('machines', machineId));

  match /logs/{logId} {
    function isTransition(event, before, machine) {
      let transitions = {
        'started': {'fromStatuses': ['ok'], 'toStatus': 'in_use'},
        'ended': {'fromStatuses': ['in_use'], 'toStatus': 'ok'},
        'broken': {'fromStatuses': ['ok', 'in_use'], 'toStatus': 'broken'},
        'repaired': {'fromStatuses': ['broken'], 'toStatus': 'ok'}
      };
      return before.status in transitions[event].fromStatuses
        && machine.status == transitions[event].toStatus;
    }

    // Only a start names the machine's new order. Any other event names the order that it ends.
    function copiesMachineOrder(log, before, machine) {
      let source = log.event == 'started' ? machine : before;
      return log.orderId == source.orderId && log.orderCode == source.orderCode;
    }

    // The client's Date has millisecond precision.
    function hasValidStartedAt(log, before) {
      return before.status == 'in_use'
        ? math.abs(log.startedAt.toMillis() - before.statusChangedAt.toMillis()) <= 1
        : log.startedAt == null;
    }

    function isValidMachineLog(log, before, machine) {
      return isLogOf(machine, logId)
        && hasExactly(log, ['event', 'orderId', 'orderCode', 'note', 'startedAt', 'staffId', 'staffName', 'at'])
        && isTransition(log.event, before, machine)
        && copiesMachineOrder(log, before, machine)
        && log.note == machine.note
        && hasValidStartedAt(log, before);
    }

    allow read: if isOperatorOf(getBefore('machines', machineId).branchId);
    allow create: if isArchiveLog(getBefore('machines', machineId), getCommitted('machines', machineId), logId);
    allow create: if isValidMachineLog(
      request.resource.data, getBefore('machines', machineId), getCommitted('machines', machineId));
  }
}

match /stockItems/{itemId} {
  function isValidStockItem(item) {
    return hasExactly(item, ['branchId', 'name', 'sortName', 'unit', 'qty', 'lowAt', 'isLow', 'archived',
        'lastLogId', 'createdAt'])
      && isName(item.name)
      && isText(item.sortName, 160)
      && isText(item.unit, 12) && item.unit != ''
      && isNumberBetween(item.qty, 0, 9999999)
      && isNumberBetween(item.lowAt, 0, 9999999)
      && item.isLow == (item.qty <= item.lowAt)
      && item.archived is bool;
  }

  function isLoggedQuantityChange() {
    return changesOnly(['qty', 'isLow', 'lastLogId']) && !resource.data.archived && addsLog('stockItems', itemId);
  }

  function logsOpeningQuantity(item) {
    return item.qty == 0 ? item.lastLogId == null : addsLog('stockItems', itemId);
  }

  function isTermsChange(before, item) {
    return changesOnly(['name', 'sortName', 'unit', 'lowAt', 'isLow'])
      && (item.unit == before.unit || (before.lastLogId == null && before.qty == 0));
  }

  allow get: if isMissingDocument();
  allow read: if isOwner() || isOperatorOf(resource.data.branchId);
  allow create: if isNewEquipment(request.resource.data, itemId)
    && isValidStockItem(request.resource.data)
    && logsOpeningQuantity(request.resource.data);
  allow update: if isOperatorOf(resource.data.branchId)
    && isValidStockItem(request.resource.data)
    && (isTermsChange(resource.data, request.resource.data)
      || isLoggedQuantityChange()
      || isAuditedArchiveChange('stockItems', itemId));

  match /logs/{logId} {
    // A quantity has three decimals, which a difference of floats does not keep exactly.
    function recordsQuantityChange(log, before, item) {
      return log.qty == item.qty
        && math.round(log.deltaQty * 1000.0) == math.round((item.qty - before.qty) * 1000.0);
    }

    function hasValidStockLogKind(log) {
      return (log.kind == 'receive' && log.deltaQty > 0)
        || (log.kind == 'opening' && isNew('stockItems', itemId))
        || (log.kind == 'use' && log.deltaQty < 0)
        || (log.kind == 'correct' && log.note != '');
    }

    function isValidStockLog(log, before, item) {
      return isLogOf(item, logId)
        && hasExactly(log, ['kind', 'qty', 'deltaQty', 'note', 'staffId', 'staffName', 'at'])
        && recordsQuantityChange(log, before, item)
        && hasValidStockLogKind(log);
    }

    allow read: if isOperatorOf(getBefore('stockItems', itemId).branchId);
    allow create: if 'archived' in request.resource.data
      && isArchiveLog(getBefore('stockItems', itemId), getCommitted('stockItems', itemId), logId);
    allow create: if isValidStockLog(
      request.resource.data,
      isNew('stockItems', itemId) ? {'qty': 0} : getBefore('stockItems', itemId),
      getCommitted('stockItems', itemId));
  }
}
