import { useTranslation } from "react-i18next";
import Row from "../../../components/Row.js";
import TextButton from "../../../components/TextButton.js";
import { usePrepaidSale } from "../sale/usePrepaidSale.js";

export default function PrepaidSaleButtons({ customer }) {
  const { t } = useTranslation();
  const sale = usePrepaidSale(customer);

  return (
    <>
      <Row justify="space-evenly">
        <TextButton label={t("prepaid.topUp.action")} onPress={sale.openTopUp} />
        <TextButton label={t("prepaid.sell.action")} onPress={sale.openPackages} />
      </Row>
      {sale.sheet}
    </>
  );
}
