import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import HeroCard from "../../../components/HeroCard.js";
import Icon from "../../../components/Icon.js";
import Row from "../../../components/Row.js";
import StatusBadge from "../../../components/StatusBadge.js";
import Text from "../../../components/Text.js";
import Touchable from "../../../components/Touchable.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { spacing } from "../../../theme/index.js";
import { joinDetails } from "../shared/joinDetails.js";
import SwitcherSheet from "./SwitcherSheet.js";

/** The home screen's hero. Its heading opens the list of the user's communities. */
export default function CommunityHero({ subtitle, children }) {
  const { t } = useTranslation();
  const { community, membership, adminRole } = useCommunity();
  const [isSwitching, setIsSwitching] = useState(false);
  const standing = t(`community.standings.${adminRole ?? membership.status}`);

  return (
    <HeroCard>
      <Touchable
        aria-label={t("community.switcher.title")}
        aria-valuetext={joinDetails([community.name, standing, subtitle])}
        onPress={() => setIsSwitching(true)}
      >
        <Row gap={spacing.xs}>
          <Text variant="section" tone="inverse" numberOfLines={2} style={styles.text}>
            {community.name}
          </Text>
          <Icon name="chevron-down" size={16} tone="inverse" />
        </Row>
        <Row justify="space-between">
          <Text variant="caption" tone="inverse" style={styles.text}>
            {subtitle}
          </Text>
          <StatusBadge tone="inverse" label={standing} />
        </Row>
      </Touchable>
      {children}
      {isSwitching && (
        <SwitcherSheet selectedId={community.id} onClose={() => setIsSwitching(false)} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
