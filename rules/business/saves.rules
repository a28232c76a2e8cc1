// A save record has no update or delete rule, so a save is stored or discarded at most once.
match /saves/{saveId} {
  function isValidSave(save) {
    return hasExactly(save, ['userId', 'operation', 'inputHash', 'status', 'result', 'createdAt'])
      && isUser(save.userId)
      && isName(save.operation)
      && isText(save.inputHash, 8)
      && save.status == 'stored'
      && isText(save.result, 2000)
      && save.createdAt == request.time;
  }

  allow get: if isMissingDocument() || (isStaff() && isUser(resource.data.userId));
  allow create: if isStaff() && isValidSave(request.resource.data);
}
