import { FlashList } from "@shopify/flash-list";
import { YStack } from "@tamagui/stacks";
import { SIZES } from "../../theme/designTokens";
import { OfflineBanner } from "./OfflineBanner";
import { QueryFallback } from "./QueryFallback";
import { RowsSkeleton } from "./Skeleton";

const CONTENT_STYLE = { paddingHorizontal: SIZES.gutter, paddingBottom: 24 };
// FlashList's default holds the first visible row in position, which hides a new row above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/**
 * A virtualised list of `query` with its loading, failure, offline and empty states; a paged query
 * loads more at the end. `rows` replaces `query.data`, and other props go to FlashList.
 */
export function QueryList({
  query,
  rows = query.data,
  header,
  skeleton,
  hasFallbackIllustration,
  emptyState,
  ...listProps
}) {
  return (
    <FlashList
      data={rows ?? []}
      keyExtractor={getRowKey}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <YStack gap={12} paddingBottom={8}>
          <OfflineBanner query={query} />
          {header}
        </YStack>
      }
      ListEmptyComponent={
        query.data === undefined ? (
          <QueryFallback
            query={query}
            skeleton={skeleton}
            hasIllustration={hasFallbackIllustration}
          />
        ) : (
          emptyState
        )
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <RowsSkeleton rowCount={2} hasAvatar={false} /> : null
      }
      onEndReached={query.fetchNextPage}
      {...listProps}
    />
  );
}

export function CardSeparator() {
  return <YStack height={12} />;
}

function getRowKey(row) {
  return row.id;
}
