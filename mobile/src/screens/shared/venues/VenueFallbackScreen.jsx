import { useNavigation } from "@react-navigation/native";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { VenueSkeleton } from "./VenueSkeleton";

/** What a pushed venue screen shows until `query` has data. */
export function VenueFallbackScreen({ title, query, skeleton = <VenueSkeleton /> }) {
  const navigation = useNavigation();
  return (
    <ScreenLayout title={title} onBack={navigation.goBack}>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScreenLayout>
  );
}
