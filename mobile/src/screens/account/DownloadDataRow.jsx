import { YStack } from "@tamagui/stacks";
import Download from "lucide-react-native/icons/download";
import { ActivityIndicator } from "react-native";
import { FailureBanner } from "../../components/base/FailureBanner";
import { ListRow } from "../../components/base/ListRow";
import { useDataDownload } from "../../state/privacy/useDataDownload";
import { usePalette } from "../../theme/usePalette";

export function DownloadDataRow() {
  const { mutate, isPending, error } = useDataDownload();
  const palette = usePalette();

  return (
    <YStack paddingBottom={error ? 12 : 0}>
      <ListRow
        icon={Download}
        title="Download my data"
        subtitle="All we keep, as one file"
        disabled={isPending}
        trailing={isPending ? <ActivityIndicator color={palette.primary} /> : undefined}
        onPress={() => mutate()}
      />
      <FailureBanner error={error} />
    </YStack>
  );
}
