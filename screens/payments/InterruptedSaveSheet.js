import { useTranslation } from "react-i18next";
import OfflineBanner from "../../components/OfflineBanner.js";
import Sheet from "../../components/Sheet.js";
import InterruptionActions from "./InterruptedSave/InterruptionActions.js";
import InterruptionNotice from "./InterruptedSave/InterruptionNotice.js";

/** Replaces a sheet while its `mutation`, from useRecoverableMutation, has an interruption. */
export default function InterruptedSaveSheet({ mutation, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet
      title={t("interruptedSave.title")}
      isBusy={mutation.isPending}
      footer={<InterruptionActions mutation={mutation} onClose={onClose} />}
      onClose={onClose}
    >
      <OfflineBanner isForm />
      <InterruptionNotice interruption={mutation.interruption} />
    </Sheet>
  );
}
