import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import EmptyState from "../../components/EmptyState.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import IconButton from "../../components/IconButton.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import Text from "../../components/Text.js";
import { addFragrance, removeFragrance } from "../../data/services/fragrances.js";
import { fragranceSchema } from "../../domain/services/fragrances.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";

function FragranceSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(fragranceSchema, { name: "" });
  const mutation = useMutation(addFragrance, { onSuccess: onClose });

  return (
    <FormSheet
      title={t("services.fragrances.add")}
      form={form}
      mutation={mutation}
      submitLabel={t("services.fragrances.save")}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="name"
        label={t("services.fragrances.name")}
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}

function RemoveFragranceSheet({ name, onClose }) {
  const { t } = useTranslation();
  const mutation = useMutation(removeFragrance, { onSuccess: onClose });

  return (
    <ConfirmSheet
      isDestructive
      title={t("services.fragrances.removeTitle", { name })}
      message={t("services.fragrances.removeMessage")}
      confirmLabel={t("common.delete")}
      mutation={mutation}
      onConfirm={() => mutation.run({ name })}
      onClose={onClose}
    />
  );
}

export default function FragranceListScreen() {
  const { t } = useTranslation();
  const { fragrances } = useSession().business;
  const [isAdding, setIsAdding] = useState(false);
  const [nameToRemove, setNameToRemove] = useState(null);

  return (
    <ScreenContainer
      title={t("services.fragrances.title")}
      footer={
        <Button icon="add" label={t("services.fragrances.add")} onPress={() => setIsAdding(true)} />
      }
    >
      {fragrances.length === 0 ? (
        <EmptyState
          illustration="supplies"
          title={t("services.fragrances.emptyTitle")}
          hint={t("services.fragrances.hint")}
        />
      ) : (
        <>
          <Text tone="secondary">{t("services.fragrances.hint")}</Text>
          <ListCard>
            {fragrances.map((name) => (
              <ListRow
                key={name}
                leading={<IconTile icon="flower-outline" tone="violet" />}
                title={name}
                action={
                  <IconButton
                    icon="trash-outline"
                    label={t("services.removeNamed", { name })}
                    onPress={() => setNameToRemove(name)}
                  />
                }
              />
            ))}
          </ListCard>
        </>
      )}
      {isAdding && <FragranceSheet onClose={() => setIsAdding(false)} />}
      {nameToRemove && (
        <RemoveFragranceSheet name={nameToRemove} onClose={() => setNameToRemove(null)} />
      )}
    </ScreenContainer>
  );
}
