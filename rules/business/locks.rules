// See data/runLockedSave.js.
match /locks/{lockId} {
  function isLockHolder() {
    return lockId == 'machines' ? isOperator() : lockId in ['branches', 'services'] && isOwner();
  }

  allow get: if isLockHolder();
  allow create, update: if isLockHolder() && request.resource.data == {'updatedAt': request.time};
}
