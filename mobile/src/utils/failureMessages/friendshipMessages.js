import { formatCopenhagenDate, FRIENDSHIP_LIMITS } from "@fyraften/domain";

const {
  maxDailyBlockCount,
  maxDailyReportCount,
  maxDailyRequestCount,
  maxDailySearchCount,
  maxFriendCount
} = FRIENDSHIP_LIMITS;

export const FRIENDSHIP_MESSAGES = {
  member_not_found: "We can't find that member any more.",
  self_target_forbidden: "That's your own member number.",
  already_friends: "You're already friends.",
  friend_request_already_sent: "You've already sent a request. It's waiting for an answer.",
  friend_request_already_received: "They asked you first. Accept their request to become friends.",
  friend_request_cooldown({ retryAt }) {
    const when = retryAt ? `on ${formatCopenhagenDate(new Date(retryAt), "d MMMM")}` : "later";
    return `Your last request wasn't accepted. You can ask again ${when}.`;
  },
  friend_limit_reached: `You have ${maxFriendCount} friends, which is the limit. Remove one to add another.`,
  other_friend_limit_reached: `They have ${maxFriendCount} friends, which is the limit.`,
  friend_request_limit_reached: `You can send ${maxDailyRequestCount} requests a day. Try again tomorrow.`,
  member_search_limit_reached: `You can search ${maxDailySearchCount} times a day. Try again tomorrow.`,
  block_limit_reached: `You can block ${maxDailyBlockCount} members a day. Try again tomorrow.`,
  member_report_limit_reached: `You can send ${maxDailyReportCount} reports a day. Try again tomorrow.`
};
