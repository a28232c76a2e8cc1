function isSignedIn() {
  return request.auth != null;
}

function isUser(userId) {
  return isSignedIn() && request.auth.uid == userId;
}

// Fails, and so denies the request, when the user is not on the staff of `businessId`.
function getStaffOf(businessId) {
  return get(/databases/$(database)/documents/businesses/$(businessId)/staff/$(request.auth.uid)).data;
}

function hasRoleIn(businessId, roles) {
  let staff = getStaffOf(businessId);
  return staff.active && staff.role in roles;
}

function getUserBusinessId() {
  return get(/databases/$(database)/documents/users/$(request.auth.uid)).data.businessId;
}

function isStaffOfAnyBusiness() {
  return getStaffOf(getUserBusinessId()).active;
}

function hasExactly(data, fields) {
  return data.size() == fields.size() && data.keys().hasOnly(fields);
}

function changesOnly(fields) {
  return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
}

function isText(value, maxLength) {
  return value is string && value.size() <= maxLength;
}

function isName(value) {
  return isText(value, 80) && value != '';
}

function isReason(value) {
  return isText(value, 500) && value != '';
}

function isRupiah(value) {
  return value is int && value >= 0 && value <= 1000000000;
}

// `kind` is the name of the image's collection.
function isValidImage(kind) {
  let image = request.resource.data;
  return hasExactly(image, ['base64', 'takenAt'])
    && isText(image.base64, {'photos': 266668, 'thumbnails': 40000}[kind])
    && image.takenAt == request.time;
}

match /users/{userId} {
  allow get: if isUser(userId);
}
