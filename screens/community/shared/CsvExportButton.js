import { useTranslation } from "react-i18next";
import IconButton from "../../../components/IconButton.js";
import { readCommunityExportRows } from "../../../data/community/exports.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useSharing } from "../../../hooks/useSharing.js";

/** Shares the whole `table`, "matrix" or "cashBook", as a CSV file named after `title`. */
export default function CsvExportButton({ table, title }) {
  const { t } = useTranslation();
  const { today } = useCommunity();
  const { shareCsv } = useSharing();
  const mutation = useCommunityMutation(readCommunityExportRows, {
    onSuccess: (rows) => shareCsv({ title: `${title} ${today}`, rows }),
    onError: useErrorToast(),
  });

  return (
    <IconButton
      icon="share-outline"
      label={t("community.exportCsv")}
      disabled={mutation.isPending || mutation.isDisabled}
      onPress={() => mutation.run({ table, today })}
    />
  );
}
