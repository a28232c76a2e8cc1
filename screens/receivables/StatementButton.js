import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";
import { useSharing } from "../../hooks/useSharing.js";
import { createStatementDocument } from "./statementDocument.js";

export default function StatementButton({ customer, orders }) {
  const { t } = useTranslation();
  const { business, branches } = useSession();
  const { sharePdf, isPending } = useSharing();
  const now = useNow();

  return (
    <Button
      variant="tonal"
      icon="document-text-outline"
      label={t("receivables.shareStatement")}
      isLoading={isPending}
      onPress={() =>
        sharePdf(createStatementDocument({ business, branches, customer, orders, now }))
      }
    />
  );
}
