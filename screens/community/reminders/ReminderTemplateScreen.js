import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import SectionHeader from "../../../components/SectionHeader.js";
import { saveDuesReminderTemplate } from "../../../data/community/commands.js";
import {
  createReminderMessage,
  DEFAULT_REMINDER_TEMPLATE,
  REMINDER_PLACEHOLDERS,
} from "../../../domain/community/messages.js";
import { reminderTemplateSchema } from "../../../domain/community/schemas.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useExpectedRecord } from "../../../hooks/useExpectedRecord.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import MessageBubble from "../../messages/MessageBubble.js";
import TemplateInput from "../../messages/TemplateInput.js";

const SAMPLE_DUES_IDR = 50000;

function createSampleAccount(name, { duesPlan }, period) {
  const amountIdr = duesPlan?.amountIdr ?? SAMPLE_DUES_IDR;
  return { name, pendingProofs: [], openBills: [{ period, amountIdr, paidIdr: 0 }] };
}

function toFormValues({ reminderTemplate }) {
  return { reminderTemplate };
}

export default function ReminderTemplateScreen({ navigation }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const { community, currentPeriod } = useCommunity();
  const form = useSchemaForm(reminderTemplateSchema, toFormValues(community));
  const { expectedRecord, showStoredRecord } = useExpectedRecord(community, form, toFormValues);
  const reminderTemplate = useWatch({ control: form.control, name: "reminderTemplate" });
  const mutation = useCommunityMutation(saveDuesReminderTemplate, {
    successMessage: t("community.template.saved"),
    onSuccess: () => navigation.goBack(),
    onError: showStoredRecord,
  });
  const sampleAccount = createSampleAccount(business.name, community, currentPeriod);
  const placeholderOptions = REMINDER_PLACEHOLDERS.map((name) => ({
    value: `{${name}}`,
    label: t(`community.template.placeholders.${name}`),
  }));

  function restoreDefaultTemplate() {
    form.setValue("reminderTemplate", DEFAULT_REMINDER_TEMPLATE, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormScreen
      title={t("community.template.title")}
      form={form}
      mutation={mutation}
      submitLabel={t("community.template.save")}
      onSubmit={(values) => mutation.run({ ...values, expectedRecord })}
    >
      <FormField
        form={form}
        name="reminderTemplate"
        label={t("community.template.text")}
        as={TemplateInput}
        placeholderOptions={placeholderOptions}
      />
      <SectionHeader
        title={t("community.template.preview")}
        action={
          reminderTemplate !== DEFAULT_REMINDER_TEMPLATE && {
            label: t("community.template.reset"),
            onPress: restoreDefaultTemplate,
          }
        }
      />
      <MessageBubble
        text={createReminderMessage({ ...community, reminderTemplate }, sampleAccount)}
      />
    </FormScreen>
  );
}
