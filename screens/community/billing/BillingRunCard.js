import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/Card.js";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import { formatRupiah } from "../../../domain/money.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { spacing } from "../../../theme/index.js";
import { BILL_KIND_TILES } from "../bills/billDisplay.js";
import RunProgress from "./RunProgress.js";

export default function BillingRunCard({ run }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBillTitle, formatDueDate } = useCommunityFormatters();

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate("CommunityBillingRun", { runId: run.id })}
    >
      <ListRow
        leading={<IconTile {...BILL_KIND_TILES[run.kind]} />}
        title={formatBillTitle(run)}
        subtitle={t("community.bills.dueOn", { date: formatDueDate(run.dueDate) })}
        value={formatRupiah(run.collectedIdr)}
        valueTone={run.collectedIdr > 0 ? "success" : "secondary"}
      />
      <RunProgress run={run} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});
