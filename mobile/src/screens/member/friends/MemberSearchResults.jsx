import { isMemberSearchQuery } from "@fyraften/domain";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Search from "lucide-react-native/icons/search";
import { Fragment } from "react";
import { ScrollView } from "react-native";
import { AppText } from "../../../components/base/AppText";
import { Divider } from "../../../components/base/Divider";
import { EmptyState } from "../../../components/base/EmptyState";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { RowsSkeleton } from "../../../components/base/Skeleton";
import { useAnnouncement } from "../../../components/base/useAnnouncement";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useFriendships } from "../../../state/friends/useFriendships";
import { useMemberSearch } from "../../../state/friends/useMemberSearch";
import { SIZES } from "../../../theme/designTokens";
import { getFailureMessage } from "../../../utils/getFailureMessage";
import { formatCount } from "../../../utils/textFormats";
import { MemberSearchResult } from "./MemberSearchResult";

const CONTENT_STYLE = { paddingHorizontal: SIZES.gutter, paddingBottom: 24 };

export function MemberSearchResults({ query }) {
  return (
    <ScrollView
      contentContainerStyle={CONTENT_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <SearchContent query={query} />
    </ScrollView>
  );
}

function SearchContent({ query }) {
  const search = useMemberSearch(useDebouncedValue(query));
  const friendships = useFriendships();
  const skeleton = <RowsSkeleton rowCount={4} />;
  useAnnouncement(search.data && `${formatCount(search.data.length, "member")} found`);

  if (!isMemberSearchQuery(query)) {
    return <AppText color="foregroundMuted">Type at least 2 letters, or a member number.</AppText>;
  }
  if (search.error) return <SearchFailure search={search} />;
  if (!search.data) return skeleton;
  if (!friendships.data) return <QueryFallback query={friendships} skeleton={skeleton} />;
  if (search.data.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title="No members found"
        message="Check the spelling, or ask your colleague for the number on their card."
      />
    );
  }
  return search.data.map((member, index) => (
    <Fragment key={member.memberNumber}>
      {index > 0 && <Divider />}
      <MemberSearchResult
        member={member}
        friendship={friendships.data.find(
          ({ memberNumber }) => memberNumber === member.memberNumber
        )}
      />
    </Fragment>
  ));
}

function SearchFailure({ search: { error, refetch } }) {
  const message = getFailureMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={error.isRefusal ? Search : CloudOff}
      title="We can't search right now"
      message={message}
      actionLabel="Try again"
      onAction={error.isRefusal ? undefined : () => refetch()}
    />
  );
}
