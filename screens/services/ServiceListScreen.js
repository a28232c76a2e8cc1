import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import Button from "../../components/Button.js";
import Column from "../../components/Column.js";
import GroupedList from "../../components/GroupedList.js";
import NoMatchState from "../../components/NoMatchState.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { applyBranchPrice, listBranchServices } from "../../domain/services/branchPrices.js";
import { getNextFavoriteRank, groupServices } from "../../domain/services/serviceGroups.js";
import { useServices } from "../../hooks/services/useServices.js";
import { useHasRole, useSession } from "../../hooks/useSession.js";
import FavoriteButton from "./FavoriteButton.js";
import ServiceEmptyState from "./ServiceEmptyState.js";
import ServiceGroupRow from "./ServiceGroupRow.js";
import ServiceListMenu from "./ServiceListMenu.js";
import { useServiceFilter } from "./useServiceFilter.js";

/** An owner also sees what `branchId` does not offer. A null `branchId` gives the base prices. */
function listVisibleServices(services, branchId, isOwner) {
  if (branchId === null) return services;
  return isOwner
    ? services.map((service) => applyBranchPrice(service, branchId))
    : listBranchServices(services, branchId);
}

export default function ServiceListScreen({ navigation }) {
  const { t } = useTranslation();
  const isOwner = useHasRole(OWNER_ROLES);
  const { selectedBranchId } = useSession();
  const services = useServices();
  const groups = groupServices(listVisibleServices(services.data ?? [], selectedBranchId, isOwner));
  const { matches, searchField, categoryChips } = useServiceFilter(groups);
  const hasGroups = groups.length > 0;

  function renderRow(group) {
    if (!isOwner) return <ServiceGroupRow group={group} />;
    return (
      <ServiceGroupRow
        group={group}
        action={
          <FavoriteButton key={group.id} group={group} nextRank={getNextFavoriteRank(groups)} />
        }
        onPress={() => navigation.navigate("ServiceForm", { groupId: group.id })}
      />
    );
  }

  return (
    <ScreenContainer
      title={t("services.title")}
      isScrollable={false}
      headerActions={isOwner && <ServiceListMenu groups={groups} />}
      toolbar={
        hasGroups && (
          <>
            <Row>
              <Column fill>{searchField}</Column>
              <BranchPicker allowsAll />
            </Row>
            {categoryChips}
          </>
        )
      }
      footer={
        isOwner &&
        hasGroups && (
          <Button
            icon="add"
            label={t("services.add")}
            onPress={() => navigation.navigate("ServiceForm")}
          />
        )
      }
    >
      <GroupedList
        result={{ ...services, data: services.data && matches }}
        emptyState={hasGroups ? <NoMatchState /> : <ServiceEmptyState />}
        getGroupTitle={(group) => t(`services.categories.${group.category}`)}
        renderRow={renderRow}
      />
    </ScreenContainer>
  );
}
