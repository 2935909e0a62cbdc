import { FailureBanner } from "../../../components/base/FailureBanner";
import { useCallable } from "../../../state/queries/useCallable";
import { useOwnMember } from "../../../state/useOwnMember";
import { VisitSharingSwitch } from "./VisitSharingSwitch";

export function VisitSharingRow() {
  const { data: member } = useOwnMember();
  const change = useCallable("setVisitSharing");
  if (member?.status !== "active") return null;

  return (
    <>
      <VisitSharingSwitch
        isOn={change.isPending ? change.variables.shareVisits : member.shareVisits}
        isDisabled={change.isPending}
        onChange={(shareVisits) => change.mutate({ shareVisits })}
      />
      <FailureBanner error={change.error} onRetry={() => change.mutate(change.variables)} />
    </>
  );
}
