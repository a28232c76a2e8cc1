import { useEffect } from "react";
import { suggestServiceTerms } from "../../../domain/services/serviceSuggestions.js";

/** Derives fields from `form`'s name and unit, for as long as they still hold the last suggestion. */
export function useSuggestedTerms(form, { isEnabled }) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    let lastSuggestion = suggestServiceTerms(...form.getValues(["name", "unit"]));

    function applySuggestion({ values }) {
      const previousSuggestion = lastSuggestion;
      lastSuggestion = suggestServiceTerms(values.name, values.unit);
      for (const [field, value] of Object.entries(lastSuggestion)) {
        if (values[field] === previousSuggestion[field] && values[field] !== value) {
          form.setValue(field, value);
        }
      }
    }

    return form.subscribe({
      name: ["name", "unit"],
      formState: { values: true },
      callback: applySuggestion,
    });
  }, [form, isEnabled]);
}
