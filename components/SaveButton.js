import Button from "./Button.js";

/** A Button that shows `mutation`'s progress and is disabled while offline. */
export default function SaveButton({ mutation, disabled = false, ...props }) {
  return (
    <Button isLoading={mutation.isPending} disabled={disabled || mutation.isDisabled} {...props} />
  );
}
