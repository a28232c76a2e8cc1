import { useTranslation } from "react-i18next";
import SectionHeader from "../../components/SectionHeader.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";
import { useSharing } from "../../hooks/useSharing.js";
import { createStatementDocument } from "./statementDocument.js";

/** The heading above the unpaid `orders`, with the action that shares them as a PDF. */
export default function StatementHeader({ customer, orders }) {
  const { t } = useTranslation();
  const { business, branches } = useSession();
  const { sharePdf, isPending } = useSharing();
  const now = useNow();
  const shareAction = {
    label: t("receivables.shareStatement"),
    disabled: isPending,
    onPress: () => sharePdf(createStatementDocument({ business, branches, customer, orders, now })),
  };

  return <SectionHeader title={t("receivables.breakdown")} action={shareAction} />;
}
