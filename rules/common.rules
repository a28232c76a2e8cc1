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

// domain/staff/signIn.js makes the same checks for operations. The default of `minAuthTime` lets
// the staff of a business that awaits migration read its format.
function isActiveSignIn(staff) {
  let token = request.auth.token;
  return staff.active && ('deviceId' in token
    ? staff.role != 'owner' && staff.pinSignIns[token.deviceId] == token.signInId
    : staff.email != null && token.auth_time >= staff.get('minAuthTime', 0));
}

// A business is read-only until "npm run migrate" has brought it to CURRENT_FORMAT.
function isReadOrMigrated(businessId) {
  return request.method in ['get', 'list']
    || get(/databases/$(database)/documents/businesses/$(businessId)).data.format == 2;
}

function hasRoleIn(businessId, roles) {
  let staff = getStaffOf(businessId);
  return staff.role in roles && isActiveSignIn(staff) && isReadOrMigrated(businessId);
}

function getUserBusinessId() {
  return get(/databases/$(database)/documents/users/$(request.auth.uid)).data.businessId;
}

function isStaffOfAnyBusiness() {
  return isActiveSignIn(getStaffOf(getUserBusinessId()));
}

function hasExactly(data, fields) {
  return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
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

function isId(value) {
  return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
}

// A list of single-line strings. `maxTotalLength` bounds the sum of their lengths.
function isTextList(value, maxCount, maxTotalLength) {
  return value is list
    && value.size() <= maxCount
    && value.join('').size() <= maxTotalLength
    // Rules have no loop. Only a string is still equal to itself after a join and a split.
    && value.hasOnly(value.join('\n').split('\n'));
}

function isIntegerBetween(value, min, max) {
  return value is int && value >= min && value <= max;
}

function isNumberBetween(value, min, max) {
  return value is number && value >= min && value <= max;
}

function isRupiah(value) {
  return value is int && value >= 0 && value <= 1000000000;
}

function isQuantity(value) {
  return value is number && value >= 0 && value < 10000;
}

function hasCoordinates(data) {
  return isNumberBetween(data.lat, -90, 90) && isNumberBetween(data.lng, -180, 180);
}

function hasOptionalCoordinates(data) {
  return (data.lat == null && data.lng == null) || hasCoordinates(data);
}

// A create sets `createdAt` to the server's time, and an update keeps it.
function hasValidCreatedAt(data) {
  return data.createdAt == (resource == null ? request.time : resource.data.createdAt);
}

// `recordPath` is the path of the document that the photo is stored under.
function isPhotoPathOf(photoPath, recordPath) {
  let segments = photoPath.split('/');
  let photoId = segments[segments.size() - 1];
  return isId(photoId) && photoPath == recordPath + '/photos/' + photoId;
}

// `kind` is the name of the image's collection.
function isValidImage(kind) {
  let image = request.resource.data;
  let maxBytesByKind = {'photos': 266668, 'thumbnails': 40000};
  return hasExactly(image, ['base64', 'takenAt'])
    && image.base64 is string
    && image.base64.toUtf8().size() <= maxBytesByKind[kind]
    && image.takenAt == request.time;
}
