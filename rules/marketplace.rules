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

  function copiesSeller(product) {
    let seller = get(/databases/$(database)/documents/businesses/$(product.sellerBusinessId)).data;
    return product.sellerName == seller.name
      && product.sellerCity == seller.city
      && product.gateway is string
      && product.gateway == seller.gateway;
  }

  function isValidProduct(product) {
    return hasExactly(product, ['sellerBusinessId', 'sellerName', 'sellerCity', 'gateway', 'title',
        'description', 'priceIdr', 'stock', 'photoPath', 'searchTokens', 'createdAt'])
      && isId(productId)
      && copiesSeller(product)
      && isName(product.title)
      && isText(product.description, 500)
      && isRupiah(product.priceIdr) && product.priceIdr > 0
      && isIntegerBetween(product.stock, 0, 99999)
      && (product.photoPath == null || isPhotoPathOf(product.photoPath, 'products/' + productId))
      && isTextList(product.searchTokens, 400, 4000)
      && hasValidCreatedAt(product);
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
