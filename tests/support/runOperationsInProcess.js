// The functions emulator serves one project. In the triggerless one, `callOperation` runs the
// server's operation in this process instead, with the JSON encoding of a request.
import { TRIGGERLESS_PROJECT_ID } from "../../dev/emulatorConfig.js";

process.env.GCLOUD_PROJECT = TRIGGERLESS_PROJECT_ID;

jest.mock("../../data/callOperation.js", () => ({
  async callOperation(client, area, operation, input = {}) {
    const operations = jest.requireActual(`../../functions/src/${area}/operations.js`);
    const user = client.auth.currentUser;
    const auth = user && { uid: user.uid, token: (await user.getIdTokenResult()).claims };
    return operations[operation](auth, JSON.parse(JSON.stringify(input)));
  },
}));
