import { useMutation } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";

/** The mutation's variable is send, withdraw, accept or decline, and `onSuccess` gets it too. */
export function useFriendRequestAction({ memberNumber, friendshipId, onSuccess }) {
  const { functions, haptics } = useServices();
  const calls = {
    send: ["sendFriendRequest", { memberNumber }],
    withdraw: ["withdrawFriendRequest", { friendshipId }],
    accept: ["respondToFriendRequest", { friendshipId, isAccepted: true }],
    decline: ["respondToFriendRequest", { friendshipId, isAccepted: false }]
  };
  return useMutation({
    mutationFn: (action) => functions.call(...calls[action]),
    onSuccess(_result, action) {
      haptics.playTap();
      onSuccess?.(action);
    },
    onError: () => void haptics.playError()
  });
}
