match /settings/receipt {
  function isValidReceiptSettings(settings) {
    return hasExactly(settings, ['header', 'footer'])
      && isText(settings.header, 500)
      && isText(settings.footer, 500);
  }

  allow get: if isOperator();
  allow create, update: if isOwner() && isValidReceiptSettings(request.resource.data);
}
