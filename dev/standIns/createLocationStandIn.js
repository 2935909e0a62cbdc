const STORMGADE_POSITION = { lat: 55.6753, lng: 12.5741 };

/** `answer` is the reply to the permission prompt. A null `position` means that there is no fix. */
export function createLocationStandIn({
  permission = "undetermined",
  answer = "granted",
  position = STORMGADE_POSITION
} = {}) {
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = answer;
      return permission;
    },
    async getPosition() {
      if (permission !== "granted" || !position)
        throw new Error(`no position; permission is ${permission}`);
      return position;
    }
  };
}
