import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import Icon from "../../components/Icon.js";
import Touchable from "../../components/Touchable.js";
import { saveFavoriteRanks } from "../../data/services/services.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useMutation } from "../../hooks/useMutation.js";
import { colors, sizes, spacing } from "../../theme/index.js";

export default function FavoriteButton({ group, nextRank }) {
  const { t } = useTranslation();
  const mutation = useMutation(saveFavoriteRanks, { onError: useErrorToast() });
  const isFavorite = group.favoriteRank !== null;

  return (
    <Touchable
      aria-label={t("services.favorites.toggle", { name: group.name })}
      aria-selected={isFavorite}
      disabled={mutation.isDisabled}
      onPress={() =>
        mutation.run({ groups: [{ ...group, favoriteRank: isFavorite ? null : nextRank }] })
      }
      style={styles.button}
    >
      {mutation.isPending ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon
          name={isFavorite ? "star" : "star-outline"}
          tone={isFavorite ? "favorite" : "secondary"}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: -spacing.sm,
  },
});
