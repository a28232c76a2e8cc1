import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import Button from "../../../components/Button.js";
import FormField from "../../../components/FormField.js";
import ListCard from "../../../components/ListCard.js";
import Sheet from "../../../components/Sheet.js";
import Text from "../../../components/Text.js";
import { getBalances } from "../../../domain/prepaid/balances.js";
import { topUpFormSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { usePackages } from "../../../hooks/prepaid/usePrepaid.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import PackageRow from "../catalog/PackageRow.js";

const PRESETS = [50_000, 100_000, 200_000].map((amountIdr) => ({ amountIdr }));

export default function TopUpSheet({ customer, onChoose, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(topUpFormSchema, { amountIdr: "" });
  const { data: packages = [] } = usePackages();
  const depositPackages = packages.filter(({ kind }) => kind === "deposit");

  function chooseAmount({ amountIdr }) {
    onChoose({ kind: "deposit", name: t("prepaid.topUp.action"), priceIdr: amountIdr });
  }

  return (
    <Sheet
      title={t("prepaid.topUp.action")}
      onClose={onClose}
      footer={
        <Button label={t("prepaid.topUp.continue")} onPress={form.handleSubmit(chooseAmount)} />
      }
    >
      <Text tone="secondary">
        {customer.name} · {t("prepaid.deposit", getBalances(customer))}
      </Text>
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        label={t("prepaid.topUp.amount")}
        presets={PRESETS}
      />
      {depositPackages.length > 0 && (
        <>
          <Text variant="label">{t("prepaid.topUp.packages")}</Text>
          <ListCard>
            {depositPackages.map((catalogPackage) => (
              <PackageRow
                key={catalogPackage.id}
                catalogPackage={catalogPackage}
                onPress={() => onChoose(catalogPackage)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
}
