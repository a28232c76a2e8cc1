// The server writes deliveries, because each change also keeps their order current.
match /deliveries/{deliveryId} {
  function hasBeenAssignee(delivery) {
    return isUser(delivery.driverId) || request.auth.uid in delivery.attemptDriverIds;
  }

  allow read: if isCashier() || (hasRoleIn(businessId, ['driver']) && hasBeenAssignee(resource.data));
}

match /driverPositions/{driverId} {
  function isOwnPosition() {
    return isUser(driverId) && hasRoleIn(businessId, ['driver']);
  }

  function isValidPosition(position) {
    return hasExactly(position, ['driverId', 'lat', 'lng', 'at'])
      && position.driverId == driverId
      && position.at == request.time
      && hasCoordinates(position);
  }

  allow read: if isCashier();
  allow get, delete: if isOwnPosition();
  allow create, update: if isOwnPosition() && isValidPosition(request.resource.data);
}
