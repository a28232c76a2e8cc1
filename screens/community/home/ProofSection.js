import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ListCard from "../../../components/ListCard.js";
import SectionHeader from "../../../components/SectionHeader.js";
import PendingProofRow from "../proofs/PendingProofRow.js";

export default function ProofSection({ proofs, totalCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (proofs.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t("community.proofs.queueTitle")}
        action={{
          label: t("community.proofs.count", { count: totalCount }),
          onPress: () => navigation.navigate("CommunityProofQueue"),
        }}
      />
      <ListCard>
        {proofs.map((proof) => (
          <PendingProofRow key={proof.id} proof={proof} />
        ))}
      </ListCard>
    </>
  );
}
