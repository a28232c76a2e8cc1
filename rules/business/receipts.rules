match /settings/receipt {
  allow get: if isOperator();
  allow create, update: if isOwner()
    && hasExactly(request.resource.data, ['header', 'footer'])
    && isText(request.resource.data.header, 500)
    && isText(request.resource.data.footer, 500);
}
