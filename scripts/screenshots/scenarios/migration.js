import { DEPLOYMENT_PATH } from "../../../domain/migration/appVersion.js";
import { CURRENT_FORMAT } from "../../../domain/migration/storedFormat.js";
import { firestore, getBusinessReference } from "../../../functions/src/shared/firebase.js";

export const scenarios = [
  {
    name: "update",
    async run({ waitForText, capture }) {
      const reference = firestore.doc(DEPLOYMENT_PATH);
      await reference.set({ minimumAppVersion: "9.0.0" });
      try {
        await waitForText("Perbarui sekarang");
        await capture("update");
      } finally {
        await reference.delete();
      }
    },
  },
  {
    name: "pending",
    login: "organizer",
    async run({ waitForText, capture, setOnline }) {
      const reference = getBusinessReference("akademi");
      await reference.update({ format: CURRENT_FORMAT - 1 });
      try {
        await waitForText("Data usaha sedang disiapkan");
        await capture("pending");
        await setOnline(false);
        await capture("pending-offline");
      } finally {
        await reference.update({ format: CURRENT_FORMAT });
      }
    },
  },
];
