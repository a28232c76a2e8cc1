/** Replaces `callOperation`. Runs the operation in this process, with a request's JSON encoding. */
export async function callOperation(client, area, operation, input = {}) {
  const operations = jest.requireActual(`../../functions/src/${area}/operations.js`);
  const user = client.auth.currentUser;
  const auth = user && { uid: user.uid, token: (await user.getIdTokenResult()).claims };
  return operations[operation](auth, JSON.parse(JSON.stringify(input)));
}
