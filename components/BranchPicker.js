import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSession } from "../hooks/useSession.js";
import { selectBranch } from "../hooks/useSessionStore.js";
import { colors, radii, sizes } from "../theme/index.js";
import Icon from "./Icon.js";
import OptionSheet from "./OptionSheet.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/**
 * Sets the session's branch. Only an owner with several branches sees it. Without `allowsAll`, it
 * shows `activeBranch`. `variant` is "default" or "inverse".
 */
export default function BranchPicker({ allowsAll = false, variant = "default" }) {
  const { t } = useTranslation();
  const { staff, branches, selectedBranchId, activeBranch } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  if (staff.role !== "owner" || branches.length < 2) return null;

  const options = [
    ...(allowsAll ? [{ value: null, label: t("common.allBranches"), icon: "apps-outline" }] : []),
    ...branches.map(({ id, name, address }) => ({
      value: id,
      label: name,
      description: address,
      icon: "storefront-outline",
    })),
  ];
  const value = allowsAll ? selectedBranchId : activeBranch.id;
  const { label } = options.find((option) => option.value === value);

  return (
    <>
      <Touchable
        aria-label={t("common.selectBranch")}
        aria-valuetext={label}
        onPress={() => setIsOpen(true)}
        style={[styles.button, styles[variant]]}
      >
        <Text
          variant="label"
          tone={variant}
          numberOfLines={1}
          maxFontSizeMultiplier={1.05}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon name="chevron-down" size={16} tone={variant} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t("common.selectBranch")}
          options={options}
          value={value}
          onChange={selectBranch}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: 150,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
  },
  default: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
  inverse: { backgroundColor: colors.onPrimaryOverlay },
  label: { flexShrink: 1 },
});
