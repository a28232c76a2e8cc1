import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../../components/ActionSheet.js";
import IconButton from "../../../components/IconButton.js";
import { useCorrectionActions } from "../../corrections/useCorrectionActions.js";
import { useOrderLinks } from "./useOrderLinks.js";

export default function OrderMenuButton({ order, payments = [] }) {
  const { t } = useTranslation();
  const links = useOrderLinks(order);
  const corrections = useCorrectionActions(order, payments);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("orders.detail.more")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={order.code}
          actions={[...links, ...corrections.actions]}
          onClose={() => setIsOpen(false)}
        />
      )}
      {corrections.sheet}
    </>
  );
}
