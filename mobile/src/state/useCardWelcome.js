import { useEffect, useState } from "react";
import { useUserStorage } from "./session/SessionProvider";

const STORAGE_KEY = "hasSeenCardWelcome";

/** Shows the welcome once to a member who has used no offer yet. */
export function useCardWelcome(member) {
  const userStorage = useUserStorage();
  const [isFirstVisit, setIsFirstVisit] = useState(false);
  const isNewMember = member.redemptionCount === 0;

  useEffect(() => {
    if (!isNewMember) return;
    userStorage.getRecord(STORAGE_KEY).then((hasSeenWelcome) => {
      if (hasSeenWelcome) return;
      setIsFirstVisit(true);
      userStorage.setRecord(STORAGE_KEY, true);
    });
  }, [isNewMember, userStorage]);

  return { isVisible: isFirstVisit && isNewMember, dismissWelcome: () => setIsFirstVisit(false) };
}
