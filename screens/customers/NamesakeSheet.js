import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import ListCard from "../../components/ListCard.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import CustomerVisitRow from "./CustomerVisitRow.js";

/** Offers the stored `namesakes` before a customer with their name is added. */
export default function NamesakeSheet({ namesakes, onSelect, onAdd, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet
      title={t("customers.namesakes.title", { name: namesakes[0].name })}
      footer={<Button variant="outline" label={t("customers.namesakes.add")} onPress={onAdd} />}
      onClose={onClose}
    >
      <Text tone="secondary">{t("customers.namesakes.hint")}</Text>
      <ListCard>
        {namesakes.map((customer) => (
          <CustomerVisitRow
            key={customer.id}
            customer={customer}
            note={customer.address}
            onPress={() => onSelect(customer)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
