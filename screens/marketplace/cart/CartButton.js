import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import IconButton from "../../../components/IconButton.js";
import Text from "../../../components/Text.js";
import { useCart } from "../../../hooks/marketplace/useCart.js";
import { colors, radii } from "../../../theme/index.js";

export default function CartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lineCount = useCart().lines.length;

  return (
    <View>
      <IconButton
        icon="cart-outline"
        label={t("cart.open", { count: lineCount })}
        onPress={() => navigation.navigate("Cart")}
      />
      {lineCount > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="micro" tone="inverse" align="center" allowFontScaling={false}>
            {lineCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: "absolute",
    top: -3,
    right: -3,
    minWidth: 19,
    paddingHorizontal: 4,
    paddingVertical: 2,
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
    pointerEvents: "none",
  },
});
