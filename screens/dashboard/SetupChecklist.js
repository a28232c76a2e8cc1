import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import ProgressBar from "../../components/ProgressBar.js";
import QueryView from "../../components/QueryView.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { useSetupProgress } from "../../hooks/dashboard/useDashboard.js";
import ImportButton from "../imports/ImportButton.js";

const SETUP_STEPS = [
  { name: "services", icon: "pricetags-outline", routeName: "ServiceList" },
  { name: "staff", icon: "id-card-outline", routeName: "StaffList" },
  { name: "cashSession", icon: "calculator-outline", routeName: "CashSession" },
  { name: "order", icon: "receipt-outline", routeName: "NewOrder" },
];

function SetupChecklist() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useSetupProgress();
  const doneCount = SETUP_STEPS.filter(({ name }) => progress.data?.[name]).length;
  const progressText = t("dashboard.setup.progress", { doneCount, total: SETUP_STEPS.length });

  return (
    <QueryView result={{ ...progress, cachedAt: null }} skeletonHeights={[296]}>
      {(isDone) => (
        <Card>
          <Row>
            <Column fill>
              <Text role="heading" variant="section">
                {t("dashboard.setup.title")}
              </Text>
            </Column>
            <StatusBadge tone="primary" label={progressText} />
          </Row>
          <ProgressBar value={doneCount} max={SETUP_STEPS.length} label={progressText} />
          <Column>
            {SETUP_STEPS.map(({ name, icon, routeName }) => (
              <ListRow
                key={name}
                leading={
                  isDone[name] ? (
                    <IconTile icon="checkmark" tone="success" />
                  ) : (
                    <IconTile icon={icon} />
                  )
                }
                title={t(`dashboard.setup.steps.${name}`)}
                subtitle={
                  isDone[name] ? t("dashboard.setup.done") : t(`dashboard.setup.hints.${name}`)
                }
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </Column>
          <ImportButton kind="customers" />
        </Card>
      )}
    </QueryView>
  );
}

export default memo(SetupChecklist);
