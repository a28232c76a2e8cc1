import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import ErrorText from "../../components/ErrorText.js";
import Row from "../../components/Row.js";
import SaveButton from "../../components/SaveButton.js";
import { startComplaint } from "../../data/complaints/complaints.js";
import { useMutation } from "../../hooks/useMutation.js";
import ReopenComplaintSheet from "./ReopenComplaintSheet.js";
import ResolveComplaintSheet from "./ResolveComplaintSheet.js";

export default function ComplaintActions({ complaint }) {
  const { t } = useTranslation();
  const { id: complaintId, status } = complaint;
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const mutation = useMutation(startComplaint, { successMessage: t("complaints.started") });
  const actionName = status === "resolved" ? "reopen" : "resolve";

  return (
    <>
      <ErrorText error={mutation.error} />
      <Row>
        <Button
          fill
          variant={status === "in_progress" ? "primary" : "outline"}
          label={t(`complaints.${actionName}`)}
          onPress={() => setSheetName(actionName)}
        />
        {status === "open" && (
          <SaveButton
            fill
            mutation={mutation}
            label={t("complaints.start")}
            onPress={() => mutation.run({ complaintId })}
          />
        )}
      </Row>
      {sheetName === "resolve" && (
        <ResolveComplaintSheet complaint={complaint} onClose={closeSheet} />
      )}
      {sheetName === "reopen" && (
        <ReopenComplaintSheet complaintId={complaintId} onClose={closeSheet} />
      )}
    </>
  );
}
