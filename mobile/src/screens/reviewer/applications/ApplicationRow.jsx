import { DAY_MS } from "@fyraften/domain";
import Clock from "lucide-react-native/icons/clock";
import { Avatar } from "../../../components/base/Avatar";
import { ListRow } from "../../../components/base/ListRow";
import { StatusTag } from "../../../components/base/StatusTag";
import { formatElapsedTime } from "../../../utils/formatElapsedTime";
import { formatJob } from "../../../utils/formatJob";
import { joinDetails } from "../../../utils/textFormats";

const LONG_WAIT_MS = 2 * DAY_MS;

export function ApplicationRow({ application, now, onPress }) {
  const { fullName, photoUrl, submittedAt, attemptNumber } = application;
  const waitingTime = formatElapsedTime(submittedAt, now);
  const subtitle = joinDetails(formatJob(application), attemptNumber > 1 && "resubmitted");

  return (
    <ListRow
      aria-label={`${fullName}, ${subtitle}, waiting ${waitingTime}`}
      leading={<Avatar fullName={fullName} photoUrl={photoUrl} size={48} />}
      title={fullName}
      subtitle={subtitle}
      trailing={
        <StatusTag
          icon={Clock}
          label={waitingTime}
          tone={now - new Date(submittedAt) >= LONG_WAIT_MS ? "warning" : "neutral"}
        />
      }
      onPress={onPress}
    />
  );
}
