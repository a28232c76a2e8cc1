// Only the server writes these, and `prepaid` on a customer or an order.
match /packages/{packageId} {
  allow read: if isCashier();
}

match /customerPackages/{customerPackageId} {
  allow read: if isCashier();
}

match /prepaidLedger/{entryId} {
  allow read: if isCashier();
}
