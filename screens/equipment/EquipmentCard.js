import { StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import Divider from "../../components/Divider.js";
import ListRow from "../../components/ListRow.js";
import Row from "../../components/Row.js";
import { useSession } from "../../hooks/useSession.js";

/** A row for `record`, a machine or stock item, and unless it is archived, a line with `status` and `actions`. */
export default function EquipmentCard({ record, subtitle, status, actions, ...rowProps }) {
  const { selectedBranchId, getBranch } = useSession();
  const branchPrefix = selectedBranchId === null ? `${getBranch(record.branchId).name} · ` : "";

  return (
    <Card style={styles.card}>
      <ListRow title={record.name} subtitle={branchPrefix + subtitle} {...rowProps} />
      {!record.archived && (
        <>
          <Divider />
          <Row style={styles.footer}>
            <Column fill align="flex-start">
              {status}
            </Column>
            {actions}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  footer: { paddingTop: 10, paddingBottom: 6 },
});
