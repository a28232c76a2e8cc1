import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import Button from "../../../components/Button.js";
import ListRow from "../../../components/ListRow.js";
import { formatRupiah } from "../../../domain/money.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { joinDetails } from "../shared/joinDetails.js";

export default function PendingProofRow({
  proof: { id: proofId, memberName, amountIdr, createdAt },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useCommunityFormatters();

  return (
    <ListRow
      leading={<Avatar name={memberName} />}
      title={memberName}
      subtitle={joinDetails([formatRelativeDay(createdAt), formatRupiah(amountIdr)])}
      action={
        <Button
          size="small"
          variant="tonal"
          label={t("community.proofs.review")}
          accessibilityLabel={t("community.proofs.reviewFrom", { name: memberName })}
          onPress={() => navigation.navigate("CommunityProof", { proofId })}
        />
      }
    />
  );
}
