import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import FormScreen from "../../components/FormScreen.js";
import SectionHeader from "../../components/SectionHeader.js";
import { saveMessageTemplate } from "../../data/messages/messages.js";
import { channelTemplateSchema } from "../../domain/messages/channelTemplate.js";
import {
  DEFAULT_TEMPLATES,
  messageTemplateSchema,
  PLACEHOLDER_NAMES,
} from "../../domain/messages/message.js";
import { useExpectedRecord } from "../../hooks/useExpectedRecord.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import MessageBubble from "./MessageBubble.js";
import TemplateInput from "./TemplateInput.js";
import { useExampleMessage } from "./useExampleMessage.js";

export default function MessageTemplateForm({ title, kind, savedTemplate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business } = useSession();
  const schema = business.hasChatChannel ? channelTemplateSchema : messageTemplateSchema;
  const form = useSchemaForm(schema, { template: savedTemplate });
  const { expectedRecord, showStoredRecord } = useExpectedRecord(
    { template: savedTemplate },
    form,
    (values) => values,
  );
  const template = useWatch({ control: form.control, name: "template" });
  const exampleMessage = useExampleMessage(template);
  const mutation = useMutation(saveMessageTemplate, {
    successMessage: t("messages.templates.saved"),
    onSuccess: () => navigation.goBack(),
    onError: showStoredRecord,
  });

  function restoreDefault() {
    form.setValue("template", DEFAULT_TEMPLATES[kind], { shouldDirty: true, shouldValidate: true });
  }

  const placeholderOptions = PLACEHOLDER_NAMES.map((name) => ({
    value: `{${name}}`,
    label: t(`messages.placeholders.${name}`),
  }));
  const restoreAction = { label: t("messages.templates.restore"), onPress: restoreDefault };

  return (
    <FormScreen
      title={title}
      form={form}
      mutation={mutation}
      submitLabel={t("messages.templates.save")}
      onSubmit={(values) => mutation.run({ kind, expectedRecord, ...values })}
    >
      <FormField
        form={form}
        name="template"
        as={TemplateInput}
        placeholderOptions={placeholderOptions}
        label={t("messages.templates.text")}
      />
      <SectionHeader
        title={t("messages.templates.preview")}
        action={template !== DEFAULT_TEMPLATES[kind] && restoreAction}
      />
      <MessageBubble text={exampleMessage} />
      {business.hasChatChannel && <Banner message={t("messages.templates.reviewHint")} />}
    </FormScreen>
  );
}
