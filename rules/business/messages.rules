match /settings/messages {
  // A missing kind uses the app's default template.
  function isValidTemplate(kind) {
    return !(kind in request.resource.data) || isReason(request.resource.data[kind]);
  }

  allow get: if isOperator();
  allow create, update: if isOwner()
    && request.resource.data.keys().hasOnly(['received', 'ready', 'reminder', 'uncollected'])
    && isValidTemplate('received')
    && isValidTemplate('ready')
    && isValidTemplate('reminder')
    && isValidTemplate('uncollected');
}

// Written by the server. The channel's token is in `credentials`, which no rule allows.
match /settings/chatChannel {
  allow get: if isOwner();
}
