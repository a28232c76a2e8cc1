import { useTranslation } from "react-i18next";
import Column from "../../../components/Column.js";
import Divider from "../../../components/Divider.js";
import ErrorText from "../../../components/ErrorText.js";
import SaveButton from "../../../components/SaveButton.js";
import { DASHBOARD_DROP_COUNT } from "../../../domain/cash/cashDrop.js";
import { usePendingDrops } from "../../../hooks/cash/useCashDrops.js";
import { useBlockTapsOnRowMove } from "../../../hooks/useBlockTapsOnRowMove.js";
import CashDropRow from "./CashDropRow.js";
import { useDropConfirmation } from "./useDropConfirmation.js";

function PendingDropRow({ cashDrop }) {
  const { t } = useTranslation();
  const { amountIdr } = cashDrop;
  const mutation = useDropConfirmation(cashDrop);

  return (
    <>
      <CashDropRow
        cashDrop={cashDrop}
        title={t("cashDrops.attentionTitle", { amountIdr })}
        value={null}
        action={
          <SaveButton
            size="small"
            variant="tonal"
            mutation={mutation}
            label={t("cashDrops.accept")}
            accessibilityLabel={t("cashDrops.acceptAmount", { amountIdr })}
            onPress={() => mutation.run({ receivedIdr: amountIdr })}
          />
        }
      />
      <ErrorText error={mutation.error} />
    </>
  );
}

export default function PendingDropAttentionRows() {
  const { data: cashDrops = [] } = usePendingDrops(DASHBOARD_DROP_COUNT);
  useBlockTapsOnRowMove(cashDrops.map(({ id }) => id));

  return cashDrops.map((cashDrop, index) => (
    <Column key={cashDrop.id}>
      {index > 0 && <Divider />}
      <PendingDropRow cashDrop={cashDrop} />
    </Column>
  ));
}
