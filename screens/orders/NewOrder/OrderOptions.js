import TileGrid from "../../../components/TileGrid.js";
import DeductionsOption from "./DeductionsOption.js";
import DeliveryOption from "./DeliveryOption.js";
import DueDateOption from "./DueDateOption.js";
import NoteOption from "./NoteOption.js";
import PhotosOption from "./PhotosOption.js";

/** Each option opens a sheet that calls `onChange` with its part of `options`. */
export default function OrderOptions({
  form,
  customer,
  branch,
  options,
  hasDelivery = true,
  isUnweighed = false,
  onChange,
}) {
  return (
    <>
      <DueDateOption
        form={form}
        branch={branch}
        dueAt={options.dueAt}
        isUnweighed={isUnweighed}
        onChange={onChange}
      />
      <TileGrid columnCount={hasDelivery ? 4 : 3}>
        <PhotosOption photos={options.photos} onChange={onChange} />
        <NoteOption note={options.note} onChange={onChange} />
        <DeductionsOption
          form={form}
          customer={customer}
          deductions={options}
          onChange={onChange}
        />
        {hasDelivery && (
          <DeliveryOption
            customer={customer}
            branch={branch}
            request={options.deliveryRequest}
            feeIdr={options.deliveryFeeIdr}
            onChange={onChange}
          />
        )}
      </TileGrid>
    </>
  );
}
