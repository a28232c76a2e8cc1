match /rewards/{rewardId} {
  function isValidReward(reward) {
    return hasExactly(reward, ['businessId', 'name', 'costPoints', 'discountIdr', 'createdAt'])
      && reward.businessId == businessId
      && isName(reward.name)
      && reward.costPoints is int && reward.costPoints >= 1 && reward.costPoints <= 10000000
      && isRupiah(reward.discountIdr)
      && reward.createdAt == (resource == null ? request.time : resource.data.createdAt);
  }

  allow read: if isStaff();
  allow create, update: if isOwner() && isValidReward(request.resource.data);
  allow delete: if isOwner();
}
