import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import OptionSheet from "../../../components/OptionSheet.js";
import Sheet from "../../../components/Sheet.js";
import TextButton from "../../../components/TextButton.js";
import { useSession } from "../../../hooks/useSession.js";
import CustomerPicker from "./CustomerPicker.js";
import OrderCustomerRow from "./OrderCustomerRow.js";

/** The order's customer and, for an owner with several branches, its branch. */
export default function CustomerCard({ customer, branch, onChangeCustomer, onChangeBranch }) {
  const { t } = useTranslation();
  const { staff, branches } = useSession();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  function selectCustomer(newCustomer) {
    closeSheet();
    if (newCustomer.id !== customer.id) onChangeCustomer(newCustomer);
  }

  function renderChangeButton(name, accessibilityLabel) {
    return (
      <TextButton
        align="flex-end"
        label={t("orders.form.change")}
        accessibilityLabel={accessibilityLabel}
        onPress={() => setSheetName(name)}
      />
    );
  }

  return (
    <>
      <ListCard>
        <OrderCustomerRow
          customer={customer}
          action={renderChangeButton("customer", t("orders.form.changeCustomer"))}
        />
        {staff.role === "owner" && branches.length > 1 && (
          <ListRow
            leading={<IconTile icon="storefront-outline" tone="neutral" />}
            title={t("orders.branch", { name: branch.name })}
            action={renderChangeButton("branch", t("orders.form.changeBranch"))}
          />
        )}
      </ListCard>
      {sheetName === "customer" && (
        <Sheet title={t("orders.form.changeCustomer")} onClose={closeSheet}>
          <CustomerPicker onSelect={selectCustomer} />
        </Sheet>
      )}
      {sheetName === "branch" && (
        <OptionSheet
          title={t("orders.form.changeBranch")}
          options={branches.map(({ id, name }) => ({
            value: id,
            label: name,
            icon: "storefront-outline",
          }))}
          value={branch.id}
          onChange={onChangeBranch}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
