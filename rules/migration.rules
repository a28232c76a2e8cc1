// Public, so that an outdated app asks for an update before sign-in.
match /deployment/current {
  allow get: if true;
}

// Never written. The app reads it to check that its connection is alive.
match /deployment/heartbeat {
  allow get: if request.auth != null;
}
