import { useTranslation } from "react-i18next";
import SaveButton from "../../../components/SaveButton.js";
import TextButton from "../../../components/TextButton.js";
import { setCheckoutFlagResolved } from "../../../data/marketplace/checkouts.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useMutation } from "../../../hooks/useMutation.js";

export default function FlagButton({ checkout: { id: checkoutId, flag, hasOpenFlag } }) {
  const { t } = useTranslation();
  const mutation = useMutation(setCheckoutFlagResolved, { onError: useErrorToast() });
  const setResolved = (isResolved) => mutation.run({ checkoutId, isResolved, expectedFlag: flag });

  if (!hasOpenFlag) {
    return (
      <TextButton
        label={t("checkouts.reopenFlag")}
        disabled={mutation.isDisabled || mutation.isPending}
        onPress={() => setResolved(false)}
      />
    );
  }
  return (
    <SaveButton
      mutation={mutation}
      variant="tonal"
      size="small"
      icon="checkmark"
      label={t("checkouts.resolveFlag")}
      onPress={() => setResolved(true)}
    />
  );
}
