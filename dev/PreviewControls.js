import ListCard from "../components/ListCard.js";
import ListRow from "../components/ListRow.js";
import Text from "../components/Text.js";
import { formatOrderLink } from "../domain/orders/orderCode.js";
import { showToast } from "../hooks/useToastStore.js";
import { BUSINESSES } from "./demoData/catalog.js";

const LOCATION_PRESETS = [
  ...BUSINESSES[0].branches.map(({ name, lat, lng }) => ({ label: `At ${name}`, lat, lng })),
  { label: "500 m from Tebet", lat: -6.2307 },
  { label: "Poor accuracy", accuracyM: 350 },
  { label: "Mocked location", isMocked: true },
  { label: "Location off", isEnabled: false },
  { label: "Permission denied", isGranted: false },
];
const SCAN_PRESETS = [
  { label: "A received order", text: formatOrderLink("order-received") },
  { label: "A ready order", text: formatOrderLink("order-ready") },
  { label: "An order in transit", text: formatOrderLink("order-in-transit") },
  { label: "Another laundry's order", text: formatOrderLink("unknown") },
  { label: "An unrelated QR code", text: "https://example.com" },
];

/** Controls for the adapters that are fake only in the browser preview. */
export default function PreviewControls({ device: { camera, location }, onApplied }) {
  function applyLocation({ label, isGranted = true, isEnabled = true, ...position }) {
    Object.assign(location, { isGranted, isEnabled });
    location.setPosition(position);
    onApplied();
    showToast(`Position: ${label}`);
  }

  function emitScan(text) {
    onApplied();
    if (camera.isScanning()) camera.emitScan(text);
    else showToast("Open the scanner first", "danger");
  }

  return (
    <>
      <Text variant="section">Position</Text>
      <ListCard>
        {LOCATION_PRESETS.map((preset) => (
          <ListRow key={preset.label} title={preset.label} onPress={() => applyLocation(preset)} />
        ))}
      </ListCard>
      <Text variant="section">Scan a QR code</Text>
      <ListCard>
        {SCAN_PRESETS.map(({ label, text }) => (
          <ListRow key={label} title={label} onPress={() => emitScan(text)} />
        ))}
      </ListCard>
    </>
  );
}
