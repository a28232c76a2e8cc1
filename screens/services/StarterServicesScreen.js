import { useState } from "react";
import { useTranslation } from "react-i18next";
import CheckboxIcon from "../../components/CheckboxIcon.js";
import Column from "../../components/Column.js";
import EmptyState from "../../components/EmptyState.js";
import ErrorText from "../../components/ErrorText.js";
import GroupedList from "../../components/GroupedList.js";
import Illustration from "../../components/Illustration.js";
import Row from "../../components/Row.js";
import SaveButton from "../../components/SaveButton.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import Text from "../../components/Text.js";
import TextButton from "../../components/TextButton.js";
import { addStarterGroups } from "../../data/services/services.js";
import { listMissingStarterServices } from "../../domain/services/planServiceGroup.js";
import { groupServices } from "../../domain/services/serviceGroups.js";
import { STARTER_FAVORITE_IDS } from "../../domain/services/starterServices.js";
import { useServices } from "../../hooks/services/useServices.js";
import { useMutation } from "../../hooks/useMutation.js";
import { toggleItem } from "../../utils/toggleItem.js";
import ServiceGroupRow from "./ServiceGroupRow.js";

export default function StarterServicesScreen({ navigation }) {
  const { t } = useTranslation();
  const catalog = useServices();
  const [checkedIds, setCheckedIds] = useState(STARTER_FAVORITE_IDS);
  const mutation = useMutation(addStarterGroups, {
    successMessage: t("services.starter.added"),
    onSuccess: () => navigation.goBack(),
  });
  const groups = catalog.data && groupServices(listMissingStarterServices(catalog.data));
  const availableIds = groups?.map(({ id }) => id) ?? [];
  const groupIds = availableIds.filter((id) => checkedIds.includes(id));
  const isAllChecked = groupIds.length === availableIds.length;

  function renderRow(group) {
    const isChecked = groupIds.includes(group.id);
    return (
      <ServiceGroupRow
        group={group}
        role="checkbox"
        aria-checked={isChecked}
        leading={
          <>
            <CheckboxIcon isChecked={isChecked} />
            <Illustration name={group.illustration} />
          </>
        }
        onPress={() => setCheckedIds(toggleItem(checkedIds, group.id))}
      />
    );
  }

  return (
    <ScreenContainer
      isForm
      title={t("services.starter.title")}
      isScrollable={false}
      footer={
        availableIds.length > 0 && (
          <>
            <ErrorText error={mutation.error} />
            <SaveButton
              mutation={mutation}
              disabled={groupIds.length === 0}
              label={t("services.starter.add", { count: groupIds.length })}
              onPress={() => mutation.run({ groupIds })}
            />
          </>
        )
      }
    >
      <GroupedList
        result={{ ...catalog, data: groups }}
        header={
          availableIds.length > 0 && (
            <Row>
              <Column fill>
                <Text tone="secondary">{t("services.starter.hint")}</Text>
              </Column>
              <TextButton
                label={
                  isAllChecked ? t("services.starter.clearAll") : t("services.starter.checkAll")
                }
                onPress={() => setCheckedIds(isAllChecked ? [] : availableIds)}
              />
            </Row>
          )
        }
        emptyState={
          <EmptyState
            illustration="priceTag"
            title={t("services.starter.completeTitle")}
            hint={t("services.starter.completeHint")}
          />
        }
        getGroupTitle={(group) => t(`services.categories.${group.category}`)}
        renderRow={renderRow}
      />
    </ScreenContainer>
  );
}
