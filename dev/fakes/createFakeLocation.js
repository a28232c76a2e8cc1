// 12 m from the demo branch Tebet.
const DEFAULT_POSITION = { lat: -6.22631, lng: 106.8543, accuracyM: 8, isMocked: false };

/** Set `isGranted` and `isEnabled` to control access; `setPosition` also reaches the tracker. */
export function createFakeLocation() {
  let position = DEFAULT_POSITION;
  let handlePosition = null;

  const location = {
    isGranted: true,
    isEnabled: true,
    requestPermission: async () => ({ granted: location.isGranted }),
    hasServicesEnabled: async () => location.isEnabled,
    getCurrentPosition: async () => position,
    async requestNotificationPermission() {},
    async startTracking({ onPosition }) {
      handlePosition = onPosition;
      onPosition(position);
    },
    async stopTracking() {
      handlePosition = null;
    },
    isTracking: () => handlePosition !== null,
    setPosition(overrides) {
      position = { ...DEFAULT_POSITION, ...overrides };
      handlePosition?.(position);
    },
  };
  return location;
}
