import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import Card from "./Card.js";
import Divider from "./Divider.js";
import RowErrorBoundary from "./errorBoundaries/RowErrorBoundary.js";

/** A card of one or more ListRows, with dividers between them. */
export default function ListCard({ children, style }) {
  return (
    <Card style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          <RowErrorBoundary item={child} renderRow={() => child} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
});
