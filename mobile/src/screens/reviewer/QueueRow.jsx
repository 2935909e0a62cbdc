import { XStack, YStack } from "@tamagui/stacks";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { AppText } from "../../components/base/AppText";
import { Icon } from "../../components/base/Icon";
import { ListRow } from "../../components/base/ListRow";
import { MAX_DISPLAY_FONT_SCALE } from "../../theme/designTokens";

/** A row that opens a queue, and counts the items that `query` has loaded. */
export function QueueRow({ query: { data = [], hasNextPage }, title, subtitle, ...rowProps }) {
  const countText = data.length > 0 && `${data.length}${hasNextPage ? "+" : ""}`;

  return (
    <ListRow
      aria-label={`${title}, ${countText ? `${countText} open` : subtitle}`}
      title={title}
      subtitle={subtitle}
      trailing={countText ? <OpenCount text={countText} /> : undefined}
      {...rowProps}
    />
  );
}

function OpenCount({ text }) {
  return (
    <XStack alignItems="center" gap={4}>
      <YStack
        minWidth={26}
        paddingHorizontal={8}
        paddingVertical={4}
        borderRadius="round"
        backgroundColor="highlight"
      >
        <AppText
          variant="captionStrong"
          color="onBright"
          align="center"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {text}
        </AppText>
      </YStack>
      <Icon icon={ChevronRight} color="foregroundMuted" />
    </XStack>
  );
}
