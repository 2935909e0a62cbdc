import { useNavigation } from "@react-navigation/native";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { useSameNameMembers } from "../../../state/applications/useApplicationReview";

export function SameNameWarnings({ application }) {
  const navigation = useNavigation();

  return useSameNameMembers(application).map(({ userId, memberNumber, status }) => (
    <AlertBanner
      key={userId}
      tone="warning"
      title={`Same name as ${status === "suspended" ? "suspended member" : "member"}`}
      message={memberNumber}
      actionLabel="View"
      onAction={() => navigation.navigate("MemberReview", { memberUserId: userId })}
    />
  ));
}
