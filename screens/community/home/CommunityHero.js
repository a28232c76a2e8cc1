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
import { sizes, spacing } from "../../../theme/index.js";
import SwitcherSheet from "./SwitcherSheet.js";

/** The home screen's hero. Its heading opens the list of the user's communities. */
export default function CommunityHero({ subtitle, children }) {
  const { t } = useTranslation();
  const { community, membership, isManager } = useCommunity();
  const [isSwitching, setIsSwitching] = useState(false);

  return (
    <HeroCard>
      <Row>
        <Touchable
          aria-label={t("community.switcher.title")}
          aria-valuetext={community.name}
          onPress={() => setIsSwitching(true)}
          style={styles.heading}
        >
          <Row gap={spacing.xs}>
            <Text variant="section" tone="inverse" numberOfLines={2} style={styles.name}>
              {community.name}
            </Text>
            <Icon name="chevron-down" size={16} tone="inverse" />
          </Row>
          <Text variant="caption" tone="inverse">
            {subtitle}
          </Text>
        </Touchable>
        <StatusBadge
          tone="inverse"
          label={t(`community.standings.${isManager ? "manager" : membership.status}`)}
        />
      </Row>
      {children}
      {isSwitching && (
        <SwitcherSheet selectedId={community.id} onClose={() => setIsSwitching(false)} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, minHeight: sizes.touchTarget },
  name: { flexShrink: 1 },
});
