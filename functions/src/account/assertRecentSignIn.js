import { DomainError } from "../../../domain/DomainError.js";

const MAX_SIGN_IN_AGE_SECONDS = 5 * 60;

export function assertRecentSignIn(token) {
  if (Date.now() / 1000 - token.auth_time <= MAX_SIGN_IN_AGE_SECONDS) return;
  throw new DomainError(
    "auth/requires-recent-login",
    `auth_time ${token.auth_time} is older than ${MAX_SIGN_IN_AGE_SECONDS} seconds`,
  );
}
