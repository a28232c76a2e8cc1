import { useTranslation } from "react-i18next";
import MenuButton from "../../../components/MenuButton.js";
import { usePrepaidSale } from "../sale/usePrepaidSale.js";

export default function PrepaidSaleMenu({ customer }) {
  const { t } = useTranslation();
  const sale = usePrepaidSale(customer);

  return (
    <>
      <MenuButton icon="wallet-outline" label={t("prepaid.title")} actions={sale.menuActions} />
      {sale.sheet}
    </>
  );
}
