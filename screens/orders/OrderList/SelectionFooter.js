import { useTranslation } from "react-i18next";
import Column from "../../../components/Column.js";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import SaveButton from "../../../components/SaveButton.js";
import Text from "../../../components/Text.js";
import { getNextStatus } from "../../../domain/orders/orderStatus.js";

export default function SelectionFooter({ selection: { orders, mutation, toggleActive } }) {
  const { t } = useTranslation();
  const nextStatuses = [...new Set(orders.map(getNextStatus))];

  return (
    <Row>
      <IconButton icon="close" label={t("orders.selection.cancel")} onPress={toggleActive} />
      <Column fill>
        <Text variant="bodyStrong">{t("orders.selection.count", { count: orders.length })}</Text>
      </Column>
      <SaveButton
        mutation={mutation}
        label={
          nextStatuses.length === 1
            ? t(`orders.advanceTo.${nextStatuses[0]}`)
            : t("orders.selection.advance")
        }
        disabled={orders.length === 0}
        onPress={() => mutation.run(orders)}
      />
    </Row>
  );
}
