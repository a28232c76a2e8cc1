import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { useArchivedServiceGroups } from "../../hooks/services/useServices.js";
import ServiceGroupRow from "./ServiceGroupRow.js";

export default function ArchivedServicesScreen({ navigation }) {
  const { t } = useTranslation();
  const groups = useArchivedServiceGroups();

  return (
    <ScreenContainer title={t("services.archived")} isScrollable={false}>
      <GroupedList
        result={groups}
        emptyState={
          <EmptyState
            illustration="priceTag"
            title={t("services.noArchivedTitle")}
            hint={t("services.noArchivedHint")}
          />
        }
        renderRow={(group) => (
          <ServiceGroupRow
            group={group}
            onPress={() =>
              navigation.navigate("ServiceForm", { groupId: group.id, archived: true })
            }
          />
        )}
      />
    </ScreenContainer>
  );
}
