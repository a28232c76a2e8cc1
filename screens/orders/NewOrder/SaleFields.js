import { memo } from "react";
import PackageUseCard from "../../prepaid/order/PackageUseCard.js";
import LineEditor from "../LineEditor/LineEditor.js";
import OrderBill from "./OrderBill.js";
import { FragranceField, PieceCountError, PieceCountField } from "./OrderDetailFields.js";
import OrderOptions from "./OrderOptions.js";

/** The lines, options and bill of a new order or a weighing. `optionProps` go to OrderOptions. */
function SaleFields({ services, ...optionProps }) {
  const { form, branch, options } = optionProps;
  const { control } = form;

  return (
    <>
      <LineEditor
        form={form}
        services={services}
        branchId={branch.id}
        weightAccessory={<PieceCountField control={control} />}
        details={
          <>
            <PieceCountError control={control} />
            <FragranceField control={control} />
          </>
        }
      />
      <PackageUseCard control={control} />
      <OrderOptions {...optionProps} />
      <OrderBill form={form} options={options} />
    </>
  );
}

export default memo(SaleFields);
