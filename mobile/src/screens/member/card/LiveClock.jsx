import { formatCopenhagenTimeWithSeconds, SECOND_MS } from "@fyraften/domain";
import { AppText } from "../../../components/base/AppText";
import { LiveClockRing } from "../../../components/brand/LiveClockRing";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { MAX_DISPLAY_FONT_SCALE } from "../../../theme/designTokens";

// Each of these owns its timer, so a second's tick renders nothing around it.

/** The time with seconds. Its props go to AppText. */
export function LiveTime(textProps) {
  const now = useCurrentTime(SECOND_MS);
  return (
    <AppText
      role="timer"
      isTabular
      align="center"
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      {...textProps}
    >
      {formatCopenhagenTimeWithSeconds(now)}
    </AppText>
  );
}

/** A ring round `children`, or round the current second when there are none. */
export function LiveRing({ children, ...ringProps }) {
  const now = useCurrentTime(SECOND_MS);
  return (
    <LiveClockRing now={now} {...ringProps}>
      {children ?? (
        <AppText aria-hidden variant="subhead" isTabular allowFontScaling={false}>
          {String(now.getUTCSeconds()).padStart(2, "0")}
        </AppText>
      )}
    </LiveClockRing>
  );
}
