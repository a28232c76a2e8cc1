import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../../../components/Card.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import SwitchField from "../../../components/SwitchField.js";
import TimeZoneField from "../../../components/TimeZoneField.js";
import { saveCommunity } from "../../../data/community/commands.js";
import { communitySchema } from "../../../domain/community/schemas.js";
import { selectCommunity } from "../../../hooks/community/useMemberships.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";

const BLANK_PROFILE = {
  name: "",
  bankName: "",
  bankAccountNumber: "",
  bankAccountHolder: "",
  requiresApproval: false,
};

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
      ? communitySchema.parse(community)
      : { ...BLANK_PROFILE, city: business.city, timeZone: activeBranch.timeZone },
  );
  const mutation = useMutation(saveCommunity, {
    successMessage: t("community.form.saved"),
    onSuccess() {
      selectCommunity(communityId);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={title}
      form={form}
      mutation={mutation}
      submitLabel={t("community.form.save")}
      onSubmit={(profile) => mutation.run({ ...profile, communityId })}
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
      <Card>
        <ListRow
          leading={<IconTile icon="business-outline" tone="success" />}
          title={t("community.bank.title")}
          subtitle={t("community.bank.hint")}
        />
        <FormField form={form} name="bankName" label={t("community.bank.name")} />
        <FormField
          form={form}
          name="bankAccountNumber"
          label={t("community.bank.number")}
          keyboardType="number-pad"
        />
        <FormField
          form={form}
          name="bankAccountHolder"
          label={t("community.bank.holder")}
          autoCapitalize="words"
        />
      </Card>
    </FormScreen>
  );
}
