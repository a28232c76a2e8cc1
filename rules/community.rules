// Only the server writes community data, and only a business's owner reads it.
function isOwnerOfBusiness(ownedBusinessId) {
  return ownedBusinessId == getUserBusinessId() && hasRoleIn(getUserBusinessId(), ['owner']);
}

function isOwnerOfAnyBusiness(businessIds) {
  return getUserBusinessId() in businessIds && isOwnerOfBusiness(getUserBusinessId());
}

match /communities/{communityId} {
  function getCommunityRecord(collection, id) {
    return get(/databases/$(database)/documents/communities/$(communityId)/$(collection)/$(id)).data;
  }

  // Fails, and so denies the request, when the user's business has no membership.
  function getMembership() {
    return get(/databases/$(database)/documents/businesses/$(getUserBusinessId())/memberships/$(communityId)).data;
  }

  function actsForBusiness() {
    return hasRoleIn(getUserBusinessId(), ['owner']);
  }

  // The manager or an officer.
  function isAdmin() {
    let community = get(/databases/$(database)/documents/communities/$(communityId)).data;
    return isOwnerOfAnyBusiness(community.officerBusinessIds.concat([community.managerBusinessId]));
  }

  function isActiveMember() {
    return actsForBusiness() && getMembership().status == 'active';
  }

  function isMember(memberId) {
    return actsForBusiness() && getMembership().memberId == memberId;
  }

  // A former member keeps their member number, and needs the bank account to pay their arrears.
  allow get: if actsForBusiness() && getMembership().memberNumber != null;

  match /overviews/{overviewId} {
    allow get: if isAdmin();
  }

  match /imports/{importId} {
    allow read: if isAdmin();
  }

  match /billingRuns/{runId} {
    allow read: if isAdmin();
  }

  match /members/{memberId} {
    allow read: if isAdmin() || (isActiveMember() && resource.data.status == 'active');
  }

  match /memberAccounts/{memberId} {
    allow read: if isAdmin();
    allow get: if isMember(memberId);
  }

  match /bills/{billId} {
    allow read: if isAdmin() || isMember(resource.data.memberId);
  }

  match /payments/{paymentId} {
    allow read: if isAdmin() || isMember(resource.data.memberId);
  }

  match /paymentProofs/{proofId} {
    allow read: if isAdmin() || isMember(resource.data.memberId);

    match /{imageKind}/{photoId} {
      allow get: if isAdmin() || isMember(getCommunityRecord('paymentProofs', proofId).memberId);
    }
  }

  match /announcements/{announcementId} {
    allow read: if isActiveMember();
  }

  match /meetingResponses/{responseId} {
    allow read: if isActiveMember();
  }

  match /cashBook/{cashBookId} {
    allow get: if isActiveMember();
  }

  match /cashEntries/{entryId} {
    allow read: if isActiveMember();

    match /{imageKind}/{photoId} {
      allow get: if isActiveMember();
    }
  }
}

// The tab's badge and notifications span all of a business's communities.
match /{communityPath=**}/bills/{billId} {
  allow list: if isOwnerOfBusiness(resource.data.businessId);
}

match /{communityPath=**}/memberAccounts/{memberId} {
  allow list: if isOwnerOfBusiness(resource.data.businessId);
}

match /{communityPath=**}/overviews/{overviewId} {
  allow list: if isOwnerOfAnyBusiness(resource.data.adminBusinessIds);
}
