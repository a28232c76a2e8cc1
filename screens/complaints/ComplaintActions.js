import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import ErrorText from "../../components/ErrorText.js";
import Row from "../../components/Row.js";
import SaveButton from "../../components/SaveButton.js";
import { startComplaint } from "../../data/complaints/complaints.js";
import { useMutation } from "../../hooks/useMutation.js";
import ResolveComplaintSheet from "./ResolveComplaintSheet.js";

export default function ComplaintActions({ complaint: { id: complaintId, status } }) {
  const { t } = useTranslation();
  const [isResolving, setIsResolving] = useState(false);
  const mutation = useMutation(startComplaint, { successMessage: t("complaints.started") });
  const isOpen = status === "open";

  return (
    <>
      <ErrorText error={mutation.error} />
      <Row>
        <Button
          fill
          variant={isOpen ? "outline" : "primary"}
          label={t("complaints.resolve")}
          onPress={() => setIsResolving(true)}
        />
        {isOpen && (
          <SaveButton
            fill
            mutation={mutation}
            label={t("complaints.start")}
            onPress={() => mutation.run({ complaintId })}
          />
        )}
      </Row>
      {isResolving && (
        <ResolveComplaintSheet complaintId={complaintId} onClose={() => setIsResolving(false)} />
      )}
    </>
  );
}
