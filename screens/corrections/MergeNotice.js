import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import ErrorText from "../../components/ErrorText.js";
import SaveButton from "../../components/SaveButton.js";
import TextButton from "../../components/TextButton.js";
import { resumeCustomerMerge } from "../../data/customers/commands.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useHasRole } from "../../hooks/useSession.js";

/** Leads from a merged duplicate to the customer that stayed, or offers to finish a merge. */
export default function MergeNotice({ customer: { id, mergedIntoId, mergingCustomerId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useHasRole(OWNER_ROLES);
  const mutation = useMutation(resumeCustomerMerge, {
    successMessage: t("corrections.merge.done"),
  });

  if (mergedIntoId) {
    const openCustomer = () => navigation.setParams({ customerId: mergedIntoId });
    return (
      <Banner
        icon="git-merge-outline"
        title={t("corrections.merge.mergedTitle")}
        action={<TextButton label={t("corrections.merge.open")} onPress={openCustomer} />}
      />
    );
  }
  if (!mergingCustomerId) return null;

  return (
    <>
      <Banner
        tone="warning"
        icon="git-merge-outline"
        title={t("corrections.merge.unfinishedTitle")}
        message={t("corrections.merge.unfinishedMessage")}
      />
      <ErrorText error={mutation.error} />
      {isOwner && (
        <SaveButton
          variant="outline"
          mutation={mutation}
          label={t("corrections.merge.resume")}
          onPress={() => mutation.run({ customerId: id })}
        />
      )}
    </>
  );
}
