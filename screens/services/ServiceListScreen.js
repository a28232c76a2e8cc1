import { useState } from "react";
import { useTranslation } from "react-i18next";
import ChipGroup from "../../components/ChipGroup.js";
import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import PaginatedList from "../../components/PaginatedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { MAX_SERVICE_COUNT } from "../../domain/service.js";
import { useServices } from "../../hooks/useServices.js";
import { useHasRole } from "../../hooks/useSession.js";
import { showToast } from "../../hooks/useToastStore.js";
import ServiceEmptyState from "./ServiceEmptyState.js";
import ServiceRow from "./ServiceRow.js";

export default function ServiceListScreen({ navigation }) {
  const { t } = useTranslation();
  const isOwner = useHasRole(OWNER_ROLES);
  const [archived, setArchived] = useState(false);
  const services = useServices({ archived });
  const filterOptions = [
    { value: false, label: t("services.active") },
    { value: true, label: t("services.archived") },
  ];

  function openService(serviceId) {
    navigation.navigate("ServiceForm", { serviceId });
  }

  function addService() {
    if (services.data?.length >= MAX_SERVICE_COUNT)
      showToast(t("services.limitReached", { limit: MAX_SERVICE_COUNT }), "danger");
    else navigation.navigate("ServiceForm");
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
