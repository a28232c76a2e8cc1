/** Returns a function that runs one of `operations` in this process, as `client`'s user. */
export function createOperationRunner(operations) {
  return (client, name, input = {}, { signInAgeSeconds = 0 } = {}) => {
    const token = {
      auth_time: Date.now() / 1000 - signInAgeSeconds,
      email_verified: client.isEmailVerified,
      ...client.pinClaims,
    };
    return operations[name]({ uid: client.userId, token }, input);
  };
}
