import { useState } from "react";
import { useTranslation } from "react-i18next";
import ErrorText from "../../components/ErrorText.js";
import IconButton from "../../components/IconButton.js";
import Illustration from "../../components/Illustration.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import SaveButton from "../../components/SaveButton.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import { saveFavoriteRanks } from "../../data/services/services.js";
import { useMutation } from "../../hooks/useMutation.js";

export default function FavoriteOrderSheet({ favorites, onClose }) {
  const { t } = useTranslation();
  const [movedGroups, setMovedGroups] = useState(null);
  const groups = movedGroups ?? favorites;
  const mutation = useMutation(saveFavoriteRanks, {
    successMessage: t("services.favorites.saved"),
    onSuccess: onClose,
  });

  function swapGroups(index, otherIndex) {
    const newGroups = [...groups];
    [newGroups[index], newGroups[otherIndex]] = [groups[otherIndex], groups[index]];
    setMovedGroups(newGroups);
  }

  function saveRanks() {
    mutation.run({ groups: groups.map((group, favoriteRank) => ({ ...group, favoriteRank })) });
  }

  return (
    <Sheet
      title={t("services.favorites.title")}
      hasUnsavedChanges={movedGroups !== null}
      isBusy={mutation.isPending}
      footer={
        <>
          <ErrorText error={mutation.error} />
          <SaveButton
            mutation={mutation}
            label={t("services.favorites.save")}
            onPress={saveRanks}
          />
        </>
      }
      onClose={onClose}
    >
      <OfflineBanner isForm />
      <Text tone="secondary">{t("services.favorites.hint")}</Text>
      <ListCard>
        {groups.map(({ id, name, illustration }, index) => (
          <ListRow
            key={id}
            leading={<Illustration name={illustration} />}
            title={name}
            action={
              <>
                <IconButton
                  icon="arrow-up"
                  label={t("services.favorites.moveUp", { name })}
                  disabled={index === 0}
                  onPress={() => swapGroups(index, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={t("services.favorites.moveDown", { name })}
                  disabled={index === groups.length - 1}
                  onPress={() => swapGroups(index, index + 1)}
                />
              </>
            }
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
