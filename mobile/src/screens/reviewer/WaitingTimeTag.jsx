import { DAY_MS } from "@fyraften/domain";
import Clock from "lucide-react-native/icons/clock";
import { StatusTag } from "../../components/base/StatusTag";
import { formatElapsedTime } from "../../utils/formatElapsedTime";

const LONG_WAIT_MS = 2 * DAY_MS;

export function WaitingTimeTag({ submittedAt, now }) {
  const tone = now - new Date(submittedAt) >= LONG_WAIT_MS ? "warning" : "neutral";
  return <StatusTag icon={Clock} label={formatElapsedTime(submittedAt, now)} tone={tone} />;
}
