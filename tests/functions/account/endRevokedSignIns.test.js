import { updatePassword } from "firebase/auth";
import { endRevokedSignIns, signInUser } from "../../../data/account/auth.js";
import { createTestBusiness } from "../../support/business.js";
import { createSecondClient } from "../../support/clients.js";
import { expectAllowed, expectDenied, getAs } from "../../support/rules.js";
import { waitForLaterAuthTime } from "../../support/sharedDevices.js";

test("ends the sign-ins from before a password change outside the app", async () => {
  const { owner, path } = await createTestBusiness();
  const secondClient = await createSecondClient(owner);
  await waitForLaterAuthTime(secondClient);
  await updatePassword(owner.auth.currentUser, "another-password");
  await signInUser(owner, { email: owner.email, password: "another-password" });

  await endRevokedSignIns(owner);

  await expectDenied(getAs(secondClient, path));
  await expectAllowed(getAs(owner, path));
});
