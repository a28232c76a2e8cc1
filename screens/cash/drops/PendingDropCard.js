import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/Card.js";
import { spacing } from "../../../theme/index.js";
import CashDropRow from "./CashDropRow.js";
import PendingDropActions from "./PendingDropActions.js";

export default function PendingDropCard({ cashDrop }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <CashDropRow cashDrop={cashDrop} title={t("cashDrops.pendingTitle")} />
      <PendingDropActions cashDrop={cashDrop} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
});
