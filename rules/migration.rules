// Public, so that an outdated app asks for an update before sign-in.
match /deployment/current {
  allow get: if true;
}
