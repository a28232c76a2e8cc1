// Metro resolves "@hookform/resolvers/zod" to CommonJS, which bundles react-hook-form a second time.
import { toNestErrors } from "@hookform/resolvers";

/** Returns a react-hook-form resolver that reports the first issue of each field of a zod `schema`. */
export function createFormResolver(schema) {
  return (values, context, options) => {
    const { success, data, error } = schema.safeParse(values);
    if (success) return { values: data, errors: {} };

    const errorsByPath = {};
    for (const { path, code, message } of error.issues) {
      errorsByPath[path.join(".")] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
