import { useNavigation } from "@react-navigation/native";
import UserRoundPen from "lucide-react-native/icons/user-round-pen";
import { ListRow } from "../../../components/base/ListRow";
import { usePendingProfileChanges } from "../../../state/profiles/usePendingProfileChanges";

export function ProfileChangesRow() {
  const navigation = useNavigation();
  const query = usePendingProfileChanges();

  return (
    <ListRow
      icon={UserRoundPen}
      title="New names and photos"
      subtitle={getSubtitle(query)}
      onPress={() => navigation.navigate("ProfileChanges")}
    />
  );
}

function getSubtitle({ data, hasNextPage }) {
  if (!data) return "Changes to members' cards";
  if (data.length === 0) return "None waiting";
  return `${data.length}${hasNextPage ? " or more" : ""} waiting`;
}
