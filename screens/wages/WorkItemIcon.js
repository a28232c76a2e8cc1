import IconTile from "../../components/IconTile.js";
import Illustration from "../../components/Illustration.js";

const ICONS = {
  monthlyBase: { icon: "calendar-outline", tone: "primary" },
  attendance: { icon: "finger-print-outline", tone: "aqua" },
};
const ILLUSTRATIONS = {
  washing_kg: "washer",
  washing_pcs: "bedCover",
  washing_m2: "carpet",
  ironing_kg: "iron",
  ironing_pcs: "suit",
  ironing_m2: "curtain",
  packing_kg: "foldedClothes",
  packing_pcs: "bag",
  packing_m2: "bag",
  delivery: "scooter",
};

export default function WorkItemIcon({ item }) {
  if (item in ICONS) return <IconTile {...ICONS[item]} />;
  return <Illustration name={ILLUSTRATIONS[item]} />;
}
