import { useState } from "react";
import { useTranslation } from "react-i18next";
import ChipGroup from "../../components/ChipGroup.js";
import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import PaginatedList from "../../components/PaginatedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useServices } from "../../hooks/services/useServices.js";
import { useHasRole } from "../../hooks/useSession.js";
import ServiceEmptyState from "./ServiceEmptyState.js";
import ServiceRow from "./ServiceRow.js";
import { useServiceLimit } from "./useServiceLimit.js";

export default function ServiceListScreen({ navigation }) {
  const { t } = useTranslation();
  const isOwner = useHasRole(OWNER_ROLES);
  const [archived, setArchived] = useState(false);
  const services = useServices({ archived });
  const { runWithinLimit } = useServiceLimit();
  const filterOptions = [
    { value: false, label: t("services.active") },
    { value: true, label: t("services.archived") },
  ];

  function openService(serviceId) {
    navigation.navigate("ServiceForm", { serviceId });
  }

  function addService() {
    runWithinLimit(() => navigation.navigate("ServiceForm"));
  }

  return (
    <ScreenContainer
      title={t("services.title")}
      isScrollable={false}
      headerActions={
        isOwner &&
        !archived && <IconButton icon="add" label={t("services.add")} onPress={addService} />
      }
      toolbar={
        isOwner && (
          <ChipGroup
            layout="fill"
            options={filterOptions}
            value={archived}
            onChange={setArchived}
          />
        )
      }
    >
      <PaginatedList
        result={services}
        emptyState={
          archived ? (
            <EmptyState
              icon="archive-outline"
              title={t("services.noArchivedTitle")}
              hint={t("services.noArchivedHint")}
            />
          ) : (
            <ServiceEmptyState />
          )
        }
        renderItem={({ item }) => (
          <ServiceRow service={item} onPress={isOwner ? openService : null} />
        )}
      />
    </ScreenContainer>
  );
}
