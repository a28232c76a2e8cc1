import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

/** Returns a react-hook-form form whose submit handler receives `schema`'s parsed output. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
