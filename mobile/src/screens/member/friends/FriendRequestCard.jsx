import { ContentCard } from "../../../components/base/ContentCard";
import { PersonRow } from "../../../components/members/PersonRow";
import { getJobLabel } from "../../../utils/getJobLabel";
import { joinDetails } from "../../../utils/textFormats";
import { RequestAnswerButtons } from "./RequestAnswerButtons";
import { useFriendRequestControls } from "./useFriendRequestControls";
import { useOpenMember } from "./useOpenMember";

export function FriendRequestCard({ request }) {
  const openMember = useOpenMember();
  const controls = useFriendRequestControls(request, request);

  return (
    <ContentCard variant="muted" paddingTop={4} paddingHorizontal={14} paddingBottom={14} gap={4}>
      <PersonRow
        person={request}
        subtitle={joinDetails(getJobLabel(request), "wants to add you")}
        trailing={null}
        onPress={() => openMember(request)}
      />
      {controls.feedback}
      <RequestAnswerButtons fullName={request.fullName} controls={controls} isCompact />
    </ContentCard>
  );
}
