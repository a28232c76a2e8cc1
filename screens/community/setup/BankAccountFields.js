import { useTranslation } from "react-i18next";
import Card from "../../../components/Card.js";
import FormField from "../../../components/FormField.js";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";

export default function BankAccountFields({ form }) {
  const { t } = useTranslation();

  return (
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
  );
}
