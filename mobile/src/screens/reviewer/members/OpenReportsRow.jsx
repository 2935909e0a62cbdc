import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import { ListRow } from "../../../components/base/ListRow";
import { StatusTag } from "../../../components/base/StatusTag";
import { useOpenReports } from "../../../state/members/useMemberReports";

export function OpenReportsRow() {
  const navigation = useNavigation();
  const { data: reports = [], hasNextPage } = useOpenReports();

  return (
    <ListRow
      icon={Flag}
      title="Reports"
      subtitle="Sent by members"
      trailing={
        reports.length > 0 ? (
          <StatusTag tone="warning" label={`${reports.length}${hasNextPage ? "+" : ""} open`} />
        ) : undefined
      }
      onPress={() => navigation.navigate("MemberReports")}
    />
  );
}
