import { getPrepaidScope } from "../../domain/prepaid/entry.js";
import { useRecoverableMutation } from "../saves/useRecoverableMutation.js";

/** A useRecoverableMutation for a `command` that changes the balances of `customer`, `{ id, name }`. */
export function usePrepaidMutation(command, customer, { getAmount = () => null, ...options }) {
  return useRecoverableMutation(command, {
    scopes: [getPrepaidScope(customer.id)],
    describeInput: (input) => ({ subject: customer.name, amountIdr: getAmount(input) }),
    ...options,
  });
}
