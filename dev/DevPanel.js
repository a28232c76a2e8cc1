import { useEffect, useState } from "react";
import { Platform, ScrollView, StyleSheet } from "react-native";
import Button from "../components/Button.js";
import Icon from "../components/Icon.js";
import ListCard from "../components/ListCard.js";
import ListRow from "../components/ListRow.js";
import SwitchField from "../components/SwitchField.js";
import Text from "../components/Text.js";
import Touchable from "../components/Touchable.js";
import { colors, spacing } from "../theme/index.js";
import { DEMO_LOGINS, DEMO_PIN } from "./demoLogins.js";
import PreviewControls from "./PreviewControls.js";
import { startDemoDriver } from "./startDemoDriver.js";

const SAMPLE_MESSAGE = { title: "Test message", body: "Sent from the dev panel" };

export default function DevPanel({ controls }) {
  const [isOpen, setIsOpen] = useState(false);
  const [isOnline, setIsOnline] = useState(true);
  const [isDriverMoving, setIsDriverMoving] = useState(false);

  useEffect(() => controls.device.connectivity.subscribe(setIsOnline), [controls]);
  useEffect(() => (isDriverMoving ? startDemoDriver() : undefined), [isDriverMoving]);

  function emitPushMessage() {
    setIsOpen(false);
    controls.device.pushService.emitMessage(SAMPLE_MESSAGE);
  }

  async function signIn(email) {
    await controls.signIn(email);
    setIsOpen(false);
  }

  async function shareDevice() {
    await controls.shareDevice();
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
        <ListRow
          title="Shared phone at Tebet"
          subtitle={`Every PIN is ${DEMO_PIN}`}
          onPress={shareDevice}
        />
      </ListCard>
      <ListCard>
        <SwitchField label="Network" value={isOnline} onChange={controls.setOnline} />
        <SwitchField
          label="Move the demo driver"
          hint="Circles Tebet, with a position every 15 s"
          value={isDriverMoving}
          onChange={setIsDriverMoving}
        />
        <ListRow title="Send a push message" onPress={emitPushMessage} />
      </ListCard>
      {Platform.OS === "web" && (
        <PreviewControls device={controls.device} onApplied={() => setIsOpen(false)} />
      )}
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
