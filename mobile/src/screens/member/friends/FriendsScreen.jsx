import { YStack } from "@tamagui/stacks";
import { useRef, useState } from "react";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { SearchField } from "../../../components/forms/SearchField";
import { useFriendships } from "../../../state/friends/useFriendships";
import { formatCount } from "../../../utils/textFormats";
import { ProfileButton } from "../../account/ProfileButton";
import { MemberSearchResults } from "./MemberSearchResults";
import { VisitFeed } from "./VisitFeed";

export function FriendsScreen() {
  const [searchText, setSearchText] = useState("");
  const searchInputRef = useRef(null);
  const { data: friendships = [] } = useFriendships();
  const friendCount = friendships.filter(({ relation }) => relation === "friend").length;
  const query = searchText.trim();

  return (
    <ScreenLayout
      title="Friends"
      subtitle={friendCount > 0 ? formatCount(friendCount, "colleague") : "People you work with"}
      headerTrailing={<ProfileButton />}
      isScrollable={false}
    >
      <YStack paddingHorizontal="gutter" paddingBottom={12}>
        <SearchField
          ref={searchInputRef}
          placeholder="Name or member number"
          value={searchText}
          onChangeText={setSearchText}
        />
      </YStack>
      {query === "" ? (
        <VisitFeed onSearch={() => searchInputRef.current.focus()} />
      ) : (
        <MemberSearchResults query={query} />
      )}
    </ScreenLayout>
  );
}
