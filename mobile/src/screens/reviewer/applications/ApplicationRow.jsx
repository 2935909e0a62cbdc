import { Avatar } from "../../../components/base/Avatar";
import { ListRow } from "../../../components/base/ListRow";
import { formatElapsedTime } from "../../../utils/formatElapsedTime";
import { formatJob } from "../../../utils/formatJob";
import { WaitingTimeTag } from "../WaitingTimeTag";

export function ApplicationRow({ application, now, onPress }) {
  const { fullName, photoUrl, submittedAt, attemptNumber } = application;
  const waitingTime = formatElapsedTime(submittedAt, now);
  const job = formatJob(application);
  const subtitle = attemptNumber > 1 ? `${job}\nResubmitted` : job;

  return (
    <ListRow
      aria-label={`${fullName}, ${subtitle}, waiting ${waitingTime}`}
      leading={<Avatar fullName={fullName} photoUrl={photoUrl} size={48} />}
      title={fullName}
      subtitle={subtitle}
      trailing={<WaitingTimeTag submittedAt={submittedAt} now={now} />}
      onPress={onPress}
    />
  );
}
