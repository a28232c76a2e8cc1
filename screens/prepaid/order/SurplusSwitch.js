import { useTranslation } from "react-i18next";
import Illustration from "../../../components/Illustration.js";
import ListCard from "../../../components/ListCard.js";
import SwitchField from "../../../components/SwitchField.js";
import { useSession } from "../../../hooks/useSession.js";

/** Without deposits, a business sees this only for an overpayment that cannot be given as change. */
export default function SurplusSwitch({ tenderForm: { surplus, keepsSurplus, setKeepsSurplus } }) {
  const { t } = useTranslation();
  const { hasPrepaid } = useSession().business;
  if (!surplus || (surplus.method === "cash" && !hasPrepaid && !keepsSurplus)) return null;

  return (
    <ListCard>
      <SwitchField
        leading={<Illustration name="wallet" />}
        label={t("prepaid.order.keepSurplus", { amountIdr: surplus.tenderedIdr })}
        value={keepsSurplus}
        onChange={setKeepsSurplus}
      />
    </ListCard>
  );
}
