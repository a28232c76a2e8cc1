import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useHasRole } from "../../hooks/useSession.js";

export default function MissingCoordinatesNotice({ branch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useHasRole(OWNER_ROLES);

  return (
    <>
      <Banner
        tone="warning"
        icon="location-outline"
        message={t("errors.attendance/no-coordinates")}
      />
      {isOwner && (
        <Button
          variant="outline"
          size="small"
          icon="map-outline"
          label={t("attendance.setCoordinates")}
          onPress={() => navigation.navigate("BranchForm", { branchId: branch.id })}
        />
      )}
    </>
  );
}
