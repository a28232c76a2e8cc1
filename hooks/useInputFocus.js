import { useState } from "react";

/** Tracks an input's focus. Spread `focusProps` on the input. */
export function useInputFocus(onBlur) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return { isFocused, focusProps: { onFocus: () => setIsFocused(true), onBlur: handleBlur } };
}
