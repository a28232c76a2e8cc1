import { useTranslation } from "react-i18next";
import Column from "../../../components/Column.js";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import SaveButton from "../../../components/SaveButton.js";
import Text from "../../../components/Text.js";
import { getAdvanceLabel } from "../../../utils/orderDisplay.js";
import AdvanceOptions from "../AdvanceOptions.js";

export default function SelectionFooter({ selection: { orders, mutation, toggleActive } }) {
  const { t } = useTranslation();
  const advanceSelection = (options) => mutation.run({ orders, ...options });

  return (
    <>
      <AdvanceOptions orders={orders} isPending={mutation.isPending} onAdvance={advanceSelection} />
      <Row>
        <IconButton icon="close" label={t("orderList.selection.cancel")} onPress={toggleActive} />
        <Column fill>
          <Text variant="bodyStrong">
            {t("orderList.selection.count", { count: orders.length })}
          </Text>
        </Column>
        <SaveButton
          mutation={mutation}
          label={getAdvanceLabel(t, orders)}
          disabled={orders.length === 0}
          onPress={advanceSelection}
        />
      </Row>
    </>
  );
}
