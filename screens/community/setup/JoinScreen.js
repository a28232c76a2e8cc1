import { useState } from "react";
import { useTranslation } from "react-i18next";
import QrScanner from "../../../components/camera/QrScanner.js";
import ErrorText from "../../../components/ErrorText.js";
import FormField from "../../../components/FormField.js";
import SaveButton from "../../../components/SaveButton.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { previewCommunity } from "../../../data/community/commands.js";
import { joinCodeSchema } from "../../../domain/community/schemas.js";
import { selectCommunity } from "../../../hooks/community/useMemberships.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import JoinSheet from "./JoinSheet.js";

export default function JoinScreen({ navigation }) {
  const { t } = useTranslation();
  const [preview, setPreview] = useState(null);
  const form = useSchemaForm(joinCodeSchema, { code: "" });
  const mutation = useMutation(previewCommunity, {
    onSuccess: (community, { code }) => setPreview({ ...community, code }),
  });
  const submitCode = form.handleSubmit((values) => mutation.run(values));

  function submitScannedCode(text) {
    if (preview) return;
    form.setValue("code", text);
    submitCode();
  }

  function openCommunity({ communityId }) {
    setPreview(null);
    selectCommunity(communityId);
    navigation.goBack();
  }

  return (
    <ScreenContainer
      isForm
      title={t("community.join.title")}
      footer={
        <>
          <ErrorText error={mutation.error} />
          <SaveButton mutation={mutation} label={t("community.join.lookUp")} onPress={submitCode} />
        </>
      }
    >
      <FormField
        form={form}
        name="code"
        label={t("community.join.code")}
        hint={t("community.join.codeHint")}
        placeholder="ABCD-2345"
        icon="key-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={submitCode}
      />
      <QrScanner hint={t("community.join.scanHint")} onScan={submitScannedCode} />
      {preview && (
        <JoinSheet preview={preview} onJoined={openCommunity} onClose={() => setPreview(null)} />
      )}
    </ScreenContainer>
  );
}
