import { useNavigation } from "@react-navigation/native";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import { formatRupiah } from "../../../domain/money.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { PROOF_STATUS_STYLES } from "./proofDisplay.js";
import ProofStatusBadge from "./ProofStatusBadge.js";

export default function ProofHistoryRow({ proof }) {
  const navigation = useNavigation();
  const { formatDate } = useCommunityFormatters();

  return (
    <ListRow
      leading={<IconTile {...PROOF_STATUS_STYLES[proof.status]} />}
      title={formatRupiah(proof.amountIdr)}
      subtitle={formatDate(proof.createdAt, "dateTime")}
      trailing={<ProofStatusBadge status={proof.status} />}
      onPress={() => navigation.navigate("CommunityProof", { proofId: proof.id })}
    />
  );
}
