import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";

export default function OwnCertificatesRow({ iconSize }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon="ribbon-outline" tone="success" size={iconSize} />}
      title={t("certificate.own")}
      subtitle={t("certificate.ownHint")}
      onPress={() => navigation.navigate("OwnCertificateList")}
    />
  );
}
