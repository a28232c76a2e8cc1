import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import Illustration from "../../../components/Illustration.js";
import ListCard from "../../../components/ListCard.js";
import SwitchField from "../../../components/SwitchField.js";

/** `deposit` is the result of `useDepositTender`. */
export default function DepositSwitch({ deposit }) {
  const { t } = useTranslation();
  const { isOn, setIsOn, depositIdr, availableIdr, amountIdr, remainingBalanceIdr } = deposit;
  const hint =
    isOn && remainingBalanceIdr > 0
      ? t("prepaid.order.leftToPay", { amountIdr: remainingBalanceIdr })
      : t("prepaid.order.depositLeft", { amountIdr: depositIdr - amountIdr });

  return (
    <>
      {deposit.hasChanged && (
        <Banner
          tone="warning"
          icon="sync-outline"
          message={t("prepaid.order.depositChanged", { depositIdr })}
        />
      )}
      {availableIdr > 0 && (
        <ListCard>
          <SwitchField
            leading={<Illustration name="wallet" />}
            label={t("prepaid.order.useDeposit", { amountIdr: availableIdr })}
            hint={hint}
            value={isOn}
            onChange={setIsOn}
          />
        </ListCard>
      )}
    </>
  );
}
