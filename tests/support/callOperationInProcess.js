async function readAuth({ auth, mockUserToken }) {
  if (mockUserToken) return { uid: mockUserToken.sub, token: mockUserToken };
  const user = auth.currentUser;
  return user && { uid: user.uid, token: (await user.getIdTokenResult()).claims };
}

/** Replaces `callOperation`. Runs the operation in this process, with a request's JSON encoding. */
export async function callOperation(client, area, operation, input = {}) {
  const operations = jest.requireActual(`../../functions/src/${area}/operations.js`);
  return operations[operation](await readAuth(client), JSON.parse(JSON.stringify(input)));
}
