export function usePhotoChoice() {
  return {};
}
