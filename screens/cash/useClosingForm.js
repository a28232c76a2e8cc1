import { sessionClosingSchema } from "../../domain/cashSessionSchemas.js";
import { useCloseCashSession } from "../../hooks/useCashSessions.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

/** Returns the `{ form, mutation, onSubmit }` props of a FormScreen or FormSheet. */
export function useClosingForm(sessionId) {
  const form = useSchemaForm(sessionClosingSchema, { closingCountIdr: "", closingNote: "" });
  const mutation = useCloseCashSession();
  return { form, mutation, onSubmit: (values) => mutation.run({ sessionId, ...values }) };
}
