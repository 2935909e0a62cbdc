import { MINUTE_MS } from "@fyraften/domain";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useServices } from "../state/ServicesContext";

/**
 * Returns the current instant, updated on each multiple of `intervalMs`. The timer runs only while
 * the screen is focused and the app is in the foreground.
 */
export function useCurrentTime(intervalMs = MINUTE_MS) {
  const { appLifecycle, clock } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useFocusEffect(
    useCallback(() => {
      let timerId;
      const getIntervalIndex = (instant) => Math.floor(instant.getTime() / intervalMs);

      function updateTime() {
        const instant = clock.getNow();
        setNow((previous) =>
          getIntervalIndex(previous) === getIntervalIndex(instant) ? previous : instant
        );
        timerId = setTimeout(updateTime, intervalMs - (instant.getTime() % intervalMs));
      }

      updateTime();
      const unsubscribe = appLifecycle.subscribe((isForeground) => {
        clearTimeout(timerId);
        if (isForeground) updateTime();
      });
      return () => {
        clearTimeout(timerId);
        unsubscribe();
      };
    }, [appLifecycle, clock, intervalMs])
  );

  return now;
}
