import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import HeroCard from "../../../components/HeroCard.js";
import Text from "../../../components/Text.js";
import { joinCommunity } from "../../../data/community/commands.js";
import { memberContactSchema } from "../../../domain/community/schemas.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import DuesTerms from "../billing/DuesTerms.js";
import { joinDetails } from "../shared/joinDetails.js";

export default function JoinSheet({ preview, onJoined, onClose }) {
  const { t } = useTranslation();
  const { code, name, city, memberCount, duesPlan, memberName, requiresApproval } = preview;
  const form = useSchemaForm(memberContactSchema, { phone: "" });
  const mutation = useMutation(joinCommunity, { onSuccess: onJoined });

  return (
    <FormSheet
      title={name}
      form={form}
      mutation={mutation}
      submitLabel={requiresApproval ? t("community.join.apply") : t("community.join.confirm")}
      onSubmit={({ phone }) => mutation.run({ code, phone })}
      onClose={onClose}
    >
      <HeroCard>
        <Text variant="bodyStrong" tone="inverse">
          {joinDetails([city, t("community.members.count", { count: memberCount })])}
        </Text>
        <DuesTerms duesPlan={duesPlan} />
      </HeroCard>
      {memberName && (
        <Banner
          icon="link-outline"
          message={t("community.join.linkNotice", { name: memberName })}
        />
      )}
      {requiresApproval && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message={t("community.join.approvalNotice")}
        />
      )}
      <FormField
        form={form}
        name="phone"
        label={t("community.members.phone")}
        hint={t("community.join.phoneHint")}
        keyboardType="phone-pad"
      />
    </FormSheet>
  );
}
