match /courses/{courseId} {
  allow read: if isStaffOfAnyBusiness();
}

match /organizers/{userId} {
  allow get: if isUser(userId);
}

// A certificate belongs to its holder, who may have another employer or none.
match /{parentPath=**}/enrollments/{enrollmentId} {
  allow read: if isUser(resource.data.staffId)
    && resource.data.status == 'passed'
    && (!('deviceId' in request.auth.token) || isStaffOfAnyBusiness());
}
