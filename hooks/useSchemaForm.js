import { useRef } from "react";
import { useForm } from "react-hook-form";
import { createFormResolver } from "../utils/createFormResolver.js";
import { hasSameJson } from "../utils/hasSameJson.js";
import { useOnCacheRefresh } from "./useCacheScope.js";

/**
 * Returns a react-hook-form form whose submit handler receives `schema`'s parsed output. When
 * `defaultValues` came from an offline copy, each unedited field takes the server's value on arrival.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: createFormResolver(schema), defaultValues });
  const appliedDefaultsRef = useRef(defaultValues);

  useOnCacheRefresh(() => {
    const cachedValues = appliedDefaultsRef.current;
    if (hasSameJson(cachedValues, defaultValues)) return;
    appliedDefaultsRef.current = defaultValues;
    const editedEntries = Object.entries(form.getValues()).filter(
      ([name, value]) => !hasSameJson(value, cachedValues[name]),
    );
    form.reset(defaultValues);
    editedEntries.forEach(([name, value]) => form.setValue(name, value, { shouldDirty: true }));
  });

  return form;
}
