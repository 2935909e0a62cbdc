import Clock from "lucide-react-native/icons/clock";
import { useEffect, useState } from "react";
import { FilterChip } from "../../../components/base/FilterChip";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useOfferFilters } from "../../../state/catalog/useOfferFilters";
import { formatWeekdayAndTime } from "../../../utils/offerTexts";
import { LaterSheet } from "./LaterSheet";

export function LaterChip() {
  const now = useCurrentTime();
  const { filters, updateFilters } = useOfferFilters();
  const { laterAt } = filters;
  const [isOpen, setIsOpen] = useState(false);
  const timeText = laterAt && formatWeekdayAndTime(laterAt);

  // When the chosen time arrives, Later becomes Now.
  useEffect(() => {
    if (laterAt && laterAt <= now) updateFilters({ laterAt: null, isNowOnly: true });
  }, [laterAt, now, updateFilters]);

  return (
    <>
      <FilterChip
        label={timeText ?? "Later"}
        aria-label={timeText ? `Later, ${timeText}` : "Later"}
        icon={laterAt ? Clock : undefined}
        hasMenu
        isSelected={laterAt !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LaterSheet
          value={laterAt}
          now={now}
          onChange={(instant) => updateFilters({ laterAt: instant, isNowOnly: false })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
