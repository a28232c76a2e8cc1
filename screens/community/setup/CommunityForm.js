import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import SwitchField from "../../../components/SwitchField.js";
import TimeZoneField from "../../../components/TimeZoneField.js";
import { saveCommunity } from "../../../data/community/commands.js";
import { isManagedBy } from "../../../domain/community/roles.js";
import { communitySchema } from "../../../domain/community/schemas.js";
import { selectCommunity } from "../../../hooks/community/useMemberships.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { useExpectedRecord } from "../../../hooks/useExpectedRecord.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import BankAccountFields from "./BankAccountFields.js";

const BLANK_PROFILE = {
  name: "",
  bankName: "",
  bankAccountNumber: "",
  bankAccountHolder: "",
  requiresApproval: false,
};

function toFormValues(community) {
  return communitySchema.parse(community);
}

/** Edits `community`, or creates one without it. */
export default function CommunityForm({ title, community }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business, activeBranch } = useSession();
  const newCommunityId = useDocumentId();
  const communityId = community?.id ?? newCommunityId;
  const form = useSchemaForm(
    communitySchema,
    community
      ? toFormValues(community)
      : { ...BLANK_PROFILE, city: business.city, timeZone: activeBranch.timeZone },
  );
  const { expectedRecord, showStoredRecord } = useExpectedRecord(community, form, toFormValues);
  const canEditBankAccount = !community || isManagedBy(community, business.id);
  const mutation = useMutation(saveCommunity, {
    successMessage: t("community.form.saved"),
    onSuccess() {
      selectCommunity(communityId);
      navigation.goBack();
    },
    onError: showStoredRecord,
  });

  return (
    <FormScreen
      title={title}
      form={form}
      mutation={mutation}
      submitLabel={t("community.form.save")}
      onSubmit={(profile) => mutation.run({ ...profile, communityId, expectedRecord })}
    >
      <FormField
        form={form}
        name="name"
        label={t("community.form.name")}
        placeholder={t("community.form.namePlaceholder")}
        icon="people-outline"
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="city"
        label={t("community.form.city")}
        icon="location-outline"
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="timeZone"
        as={TimeZoneField}
        label={t("community.form.timeZone")}
      />
      <ListCard>
        <FormField
          form={form}
          name="requiresApproval"
          as={SwitchField}
          leading={<IconTile icon="shield-checkmark-outline" tone="aqua" />}
          label={t("community.form.requiresApproval")}
          hint={t("community.form.requiresApprovalHint")}
        />
      </ListCard>
      {canEditBankAccount ? (
        <BankAccountFields form={form} />
      ) : (
        <Banner icon="lock-closed-outline" message={t("community.bank.managerOnly")} />
      )}
    </FormScreen>
  );
}
