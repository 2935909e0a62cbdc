import { useNavigation } from "@react-navigation/native";
import { XStack } from "@tamagui/stacks";
import Lock from "lucide-react-native/icons/lock";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { AppText } from "../../../components/base/AppText";
import { Icon } from "../../../components/base/Icon";
import { useSameNameMembers } from "../../../state/applications/useApplicationReview";

export function ReviewNotices({ application }) {
  const navigation = useNavigation();
  const sameNameMembers = useSameNameMembers(application);

  return (
    <>
      {sameNameMembers.map(({ userId, memberNumber, status }) => (
        <AlertBanner
          key={userId}
          tone="warning"
          message={`Same name as ${status === "suspended" ? "suspended member" : "member"} ${memberNumber}`}
          actionLabel="View"
          onAction={() => navigation.navigate("MemberReview", { memberUserId: userId })}
        />
      ))}
      {application.status === "pending" && (
        <XStack alignItems="center" gap={6}>
          <Icon icon={Lock} size={14} color="foregroundMuted" />
          <AppText variant="caption" color="foregroundMuted">
            The proof is deleted when you approve.
          </AppText>
        </XStack>
      )}
    </>
  );
}
