import { BlockedMembersScreen } from "../../screens/member/friends/BlockedMembersScreen";
import { ColleagueScreen } from "../../screens/member/friends/ColleagueScreen";
import { FriendListScreen } from "../../screens/member/friends/FriendListScreen";
import { ReportMemberScreen } from "../../screens/member/friends/ReportMemberScreen";

export const FRIEND_STACK = {
  FriendList: { component: FriendListScreen },
  Colleague: { component: ColleagueScreen },
  ReportMember: { component: ReportMemberScreen },
  BlockedMembers: { component: BlockedMembersScreen }
};
