import ListCard from "../../../components/ListCard.js";
import DeductionsOption from "./DeductionsOption.js";
import DeliveryOption from "./DeliveryOption.js";
import DueDateOption from "./DueDateOption.js";
import NotesOption from "./NotesOption.js";

/** Each row opens a sheet that calls `onChange` with its part of `options`. */
export default function OrderOptions({ form, customer, timeZone, options, onChange }) {
  return (
    <ListCard>
      <DueDateOption form={form} timeZone={timeZone} dueAt={options.dueAt} onChange={onChange} />
      <NotesOption notes={options} onChange={onChange} />
      <DeductionsOption form={form} customer={customer} deductions={options} onChange={onChange} />
      <DeliveryOption customer={customer} request={options.deliveryRequest} onChange={onChange} />
    </ListCard>
  );
}
