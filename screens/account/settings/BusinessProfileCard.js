import { useState } from "react";
import { useTranslation } from "react-i18next";
import Column from "../../../components/Column.js";
import HeroCard from "../../../components/HeroCard.js";
import IconButton from "../../../components/IconButton.js";
import IconTile from "../../../components/IconTile.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { useSession } from "../../../hooks/useSession.js";
import { spacing } from "../../../theme/index.js";
import BusinessProfileSheet from "./BusinessProfileSheet.js";

export default function BusinessProfileCard() {
  const { t } = useTranslation();
  const { staff, business, branches } = useSession();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <HeroCard>
      <Row gap={spacing.md}>
        <IconTile icon="storefront" size={52} />
        <Column fill>
          <Text variant="title" tone="inverse">
            {business.name}
          </Text>
          <Text variant="caption" tone="inverse">
            {`${business.city} · ${t("branches.count", { count: branches.length })}`}
          </Text>
        </Column>
        {staff.role === "owner" && (
          <IconButton
            icon="create-outline"
            variant="inverse"
            label={t("settings.editProfile")}
            onPress={() => setIsEditing(true)}
          />
        )}
      </Row>
      {isEditing && <BusinessProfileSheet onClose={() => setIsEditing(false)} />}
    </HeroCard>
  );
}
