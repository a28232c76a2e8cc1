import { useTranslation } from "react-i18next";
import MenuButton from "../../../components/MenuButton.js";
import { useCorrectionActions } from "../../corrections/useCorrectionActions.js";
import { useOrderLinks } from "./useOrderLinks.js";

export default function OrderMenuButton({ order, payments = [] }) {
  const { t } = useTranslation();
  const links = useOrderLinks(order);
  const corrections = useCorrectionActions(order, payments);

  return (
    <>
      <MenuButton
        label={t("orders.detail.more")}
        title={order.code}
        actions={[...links, ...corrections.actions]}
      />
      {corrections.sheet}
    </>
  );
}
