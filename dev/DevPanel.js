import { useEffect, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Button from "../components/Button.js";
import Icon from "../components/Icon.js";
import ListCard from "../components/ListCard.js";
import ListRow from "../components/ListRow.js";
import SwitchField from "../components/SwitchField.js";
import Text from "../components/Text.js";
import Touchable from "../components/Touchable.js";
import { colors, spacing } from "../theme/index.js";
import { DEMO_LOGINS } from "./demoLogins.js";

export default function DevPanel({ controls }) {
  const [isOpen, setIsOpen] = useState(false);
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => controls.device.connectivity.subscribe(setIsOnline), [controls]);

  async function signIn(email) {
    await controls.signIn(email);
    setIsOpen(false);
  }

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Dev panel"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="construct" size={11} tone="inverse" />
      </Touchable>
    );
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text variant="title">Dev panel</Text>
      <Button variant="tonal" size="small" label="Close" onPress={() => setIsOpen(false)} />
      <Text variant="section">Test logins</Text>
      <ListCard>
        {DEMO_LOGINS.map(({ email, description }) => (
          <ListRow key={email} title={email} subtitle={description} onPress={() => signIn(email)} />
        ))}
      </ListCard>
      <ListCard>
        <SwitchField label="Network" value={isOnline} onChange={controls.setOnline} />
      </ListCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    top: "45%",
    left: 0,
    width: 15,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.scrim,
    borderBottomRightRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
  },
  panel: { ...StyleSheet.absoluteFill, backgroundColor: colors.page },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: 56 },
});
