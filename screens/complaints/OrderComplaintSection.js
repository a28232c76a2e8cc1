import { useTranslation } from "react-i18next";
import ErrorText from "../../components/ErrorText.js";
import SectionHeader from "../../components/SectionHeader.js";
import { useOrderComplaints } from "../../hooks/complaints/useComplaints.js";
import ComplaintCard from "./ComplaintCard.js";

/** Renders nothing for an order without complaints, or for a role that cannot read them. */
export default function OrderComplaintSection({ order }) {
  const { t } = useTranslation();
  const { data: complaints = [], error, retry } = useOrderComplaints(order.id);
  if (complaints.length === 0 && !error) return null;

  return (
    <>
      <SectionHeader
        title={t("complaints.title")}
        action={error && { label: t("common.retry"), onPress: retry }}
      />
      <ErrorText error={error} />
      {complaints.map((complaint) => (
        <ComplaintCard key={complaint.id} complaint={complaint} />
      ))}
    </>
  );
}
