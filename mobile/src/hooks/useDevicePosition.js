export function useDevicePosition() {
  return { permission: "undetermined", position: null };
}
