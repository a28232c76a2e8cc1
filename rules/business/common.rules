function getPath(collection, id) {
  return /databases/$(database)/documents/businesses/$(businessId)/$(collection)/$(id);
}

function getBefore(collection, id) {
  return get(getPath(collection, id)).data;
}

// Returns the document as it will be once the commit succeeds.
function getCommitted(collection, id) {
  return getAfter(getPath(collection, id)).data;
}

function isNew(collection, id) {
  return !exists(getPath(collection, id));
}

function getStaff() {
  return getStaffOf(businessId);
}

function isStaff() {
  return isActiveSignIn(getStaff()) && isReadOrMigrated(businessId);
}

function isOwner() {
  return hasRoleIn(businessId, ['owner']);
}

// An owner can do what a cashier can, and both can do what an operator can.
function isCashier() {
  return hasRoleIn(businessId, ['owner', 'cashier']);
}

function isOperator() {
  return hasRoleIn(businessId, ['owner', 'cashier', 'operator']);
}

function hasBranchRole(branchId, roles) {
  let staff = getStaffOf(businessId);
  return (staff.role == 'owner' || (staff.branchId == branchId && staff.role in roles))
    && isActiveSignIn(staff)
    && isReadOrMigrated(businessId);
}

function isCashierOf(branchId) {
  return hasBranchRole(branchId, ['cashier']);
}

function isOperatorOf(branchId) {
  return hasBranchRole(branchId, ['cashier', 'operator']);
}

// A transaction reads its new document's id first, to detect a retry.
function isMissingDocument() {
  return resource == null && isStaff();
}

function isAuthor(data) {
  return data.staffId == request.auth.uid && data.staffName == getStaff().name;
}

function isStamp(stamp) {
  return stamp == {'staffId': request.auth.uid, 'staffName': getStaff().name, 'at': request.time};
}
