function ownsProduct(product) {
  return hasRoleIn(product.sellerBusinessId, ['owner']);
}

function isBuyerOrSeller(record) {
  let businessId = getUserBusinessId();
  return hasRoleIn(businessId, ['owner'])
    && (record.buyerBusinessId == businessId || record.sellerBusinessId == businessId);
}

match /products/{productId} {
  function getProductPath() {
    return /databases/$(database)/documents/products/$(productId);
  }

  function isOwnPhotoPath(photoPath) {
    let segments = photoPath.split('/');
    return isText(photoPath, 300) && segments.size() == 4 && segments[3] != ''
      && segments[0:3] == ['products', productId, 'photos'];
  }

  function isValidProduct(product) {
    let seller = get(/databases/$(database)/documents/businesses/$(product.sellerBusinessId)).data;
    return hasExactly(product, ['sellerBusinessId', 'sellerName', 'sellerCity', 'gateway', 'title',
        'description', 'priceIdr', 'stock', 'photoPath', 'searchTokens', 'createdAt'])
      && product.sellerName == seller.name
      && product.sellerCity == seller.city
      && product.gateway is string && product.gateway == seller.gateway
      && isName(product.title)
      && isText(product.description, 500)
      && isRupiah(product.priceIdr) && product.priceIdr > 0
      && product.stock is int && product.stock >= 0 && product.stock <= 99999
      && (product.photoPath == null || isOwnPhotoPath(product.photoPath))
      && product.searchTokens is list && product.searchTokens.size() <= 128
      && product.searchTokens.join('').size() <= 1100
      && product.createdAt == (resource == null ? request.time : resource.data.createdAt);
  }

  allow read: if isStaffOfAnyBusiness();
  allow create: if ownsProduct(request.resource.data) && isValidProduct(request.resource.data);
  allow update: if ownsProduct(resource.data)
    && request.resource.data.sellerBusinessId == resource.data.sellerBusinessId
    && isValidProduct(request.resource.data);
  allow delete: if ownsProduct(resource.data);

  match /{kind}/{photoId} {
    function isCurrentPhotoOf(product) {
      return product.photoPath == 'products/' + productId + '/photos/' + photoId;
    }

    allow get: if kind in ['photos', 'thumbnails'] && isStaffOfAnyBusiness();
    allow create: if ownsProduct(getAfter(getProductPath()).data)
      && isCurrentPhotoOf(getAfter(getProductPath()).data)
      && isValidImage(kind);
    allow delete: if ownsProduct(get(getProductPath()).data);
  }
}

match /checkouts/{checkoutId} {
  allow read: if isBuyerOrSeller(resource.data);
}

match /purchases/{purchaseId} {
  allow read: if isBuyerOrSeller(resource.data);
}
