import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import SwitchField from "../../../components/SwitchField.js";
import Text from "../../../components/Text.js";
import { saveCommunityMember } from "../../../data/community/commands.js";
import { memberSchema } from "../../../domain/community/schemas.js";
import { formatPhoneNumber } from "../../../domain/phoneNumber.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { useExpectedRecord } from "../../../hooks/useExpectedRecord.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";

const BLANK_MEMBER = { name: "", ownerName: "", phone: null, isExempt: false };

function toFormValues({ name, ownerName, phone, isExempt }) {
  return { name, ownerName, phone: phone ? formatPhoneNumber(phone) : "", isExempt };
}

/** Edits `account`, or adds a member who does not use the app. */
export default function MemberFormSheet({ account, onClose }) {
  const { t } = useTranslation();
  const newMemberId = useDocumentId();
  const form = useSchemaForm(memberSchema, toFormValues(account ?? BLANK_MEMBER));
  const { expectedRecord, showStoredRecord } = useExpectedRecord(account, form, toFormValues);
  const mutation = useCommunityMutation(saveCommunityMember, {
    successMessage: t("community.members.saved"),
    onSuccess: onClose,
    onError: showStoredRecord,
  });

  return (
    <FormSheet
      title={account ? t("community.members.edit") : t("community.members.add")}
      form={form}
      mutation={mutation}
      submitLabel={t("community.members.save")}
      onSubmit={(profile) =>
        mutation.run({ ...profile, memberId: account?.id ?? newMemberId, expectedRecord })
      }
      onClose={onClose}
    >
      {!account && <Text tone="secondary">{t("community.members.addHint")}</Text>}
      <FormField
        form={form}
        name="name"
        label={t("community.members.name")}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="ownerName"
        label={t("community.members.ownerName")}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="phone"
        label={t("community.members.phone")}
        keyboardType="phone-pad"
      />
      <FormField
        form={form}
        name="isExempt"
        as={SwitchField}
        label={t("community.standings.exempt")}
        hint={t("community.members.exemptHint")}
      />
    </FormSheet>
  );
}
