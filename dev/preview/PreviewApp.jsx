import { formatCopenhagenTime } from "@fyraften/domain";
import { App } from "@fyraften/mobile/App";
import { useEffect, useReducer } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONE_INSETS = { ...NO_INSETS, top: 50, bottom: 34 };
const STATUS_BAR_REFRESH_MS = 5000;

/** The app with the safe-area insets of a phone, and that phone's system bars drawn over it. */
export function PreviewApp({ services, hasPhoneInsets }) {
  return (
    <SafeAreaInsetsContext value={hasPhoneInsets ? PHONE_INSETS : NO_INSETS}>
      <App services={services} />
      {hasPhoneInsets && <SystemBars clock={services.clock} />}
    </SafeAreaInsetsContext>
  );
}

function SystemBars({ clock }) {
  const [, refresh] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timerId = setInterval(refresh, STATUS_BAR_REFRESH_MS);
    return () => clearInterval(timerId);
  }, []);

  const timeText = `<text y="14" font-family="sans-serif" font-size="14" font-weight="700">${formatCopenhagenTime(clock.getNow())}</text>`;
  const timeImage = encodeURIComponent(`<svg xmlns="http://www.w3.org/2000/svg">${timeText}</svg>`);

  return (
    <div aria-hidden>
      <span
        className="system-bar system-time"
        style={{ maskImage: `url("data:image/svg+xml,${timeImage}")` }}
      />
      <span className="system-bar system-battery" />
      <span className="system-bar system-home-bar" />
    </div>
  );
}
