import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import MenuButton from "../../components/MenuButton.js";
import { listFavoriteGroups } from "../../domain/services/serviceGroups.js";
import FavoriteOrderSheet from "./FavoriteOrderSheet.js";

const LINKS = [
  {
    routeName: "FragranceList",
    icon: "flower-outline",
    tone: "violet",
    titleKey: "services.fragrances.title",
  },
  {
    routeName: "PricingSettings",
    icon: "calculator-outline",
    tone: "success",
    titleKey: "pricingSettings.title",
  },
  {
    routeName: "StarterServices",
    icon: "list-outline",
    tone: "primary",
    titleKey: "services.starter.title",
  },
  {
    routeName: "Import",
    params: { kind: "services" },
    icon: "cloud-upload-outline",
    tone: "aqua",
    titleKey: "imports.kinds.services.open",
  },
  {
    routeName: "ArchivedServices",
    icon: "archive-outline",
    tone: "neutral",
    titleKey: "services.archived",
  },
];

export default function ServiceListMenu({ groups }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSorting, setIsSorting] = useState(false);
  const favorites = listFavoriteGroups(groups);
  const actions = [
    favorites.length > 1 && {
      icon: "star-outline",
      tone: "warning",
      label: t("services.favorites.title"),
      onPress: () => setIsSorting(true),
    },
    ...LINKS.map(({ routeName, params, titleKey, ...link }) => ({
      ...link,
      label: t(titleKey),
      onPress: () => navigation.navigate(routeName, params),
    })),
  ];

  return (
    <>
      <MenuButton label={t("services.menu")} actions={actions} />
      {isSorting && (
        <FavoriteOrderSheet favorites={favorites} onClose={() => setIsSorting(false)} />
      )}
    </>
  );
}
