import { StyleSheet } from "react-native";
import { spacing } from "../theme/index.js";
import Divider from "./Divider.js";
import Row from "./Row.js";
import TextButton from "./TextButton.js";

/** The last row of a Card: its secondary `actions`, each the props of a TextButton. */
export default function CardActions({ actions }) {
  if (actions.length === 0) return null;

  return (
    <>
      <Divider isDashed />
      <Row wrap justify="space-between" style={styles.actions}>
        {actions.map((action) => (
          <TextButton key={action.label} {...action} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: 0, marginTop: -spacing.sm, marginBottom: -spacing.md },
});
