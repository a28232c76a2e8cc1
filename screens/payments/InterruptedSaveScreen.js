import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ScreenContainer from "../../components/ScreenContainer.js";
import InterruptionActions from "./InterruptedSave/InterruptionActions.js";
import InterruptionNotice from "./InterruptedSave/InterruptionNotice.js";

/** Replaces a screen while its `mutation`, from useRecoverableMutation, has an interruption. */
export default function InterruptedSaveScreen({ mutation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenContainer
      isForm
      title={t("interruptedSave.title")}
      footer={<InterruptionActions mutation={mutation} onClose={navigation.goBack} />}
    >
      <InterruptionNotice isFullScreen interruption={mutation.interruption} />
    </ScreenContainer>
  );
}
