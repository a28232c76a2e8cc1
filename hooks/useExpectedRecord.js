import { useState } from "react";
import { useOnCacheRefresh } from "./useCacheScope.js";

/**
 * For a `form` that edits `record`. Returns the `expectedRecord` for its command to pass to
 * `assertExpectedRecord`, and `showStoredRecord`, an `onError` that resets the form after a conflict.
 */
export function useExpectedRecord(record, form, toFormValues) {
  const [expectedRecord, setExpectedRecord] = useState(record);
  useOnCacheRefresh(() => setExpectedRecord(record));

  function showStoredRecord({ code, details }) {
    if (code !== "save/record-changed") return;
    setExpectedRecord(details.record);
    form.reset(toFormValues(details.record));
  }

  return { expectedRecord, showStoredRecord };
}
