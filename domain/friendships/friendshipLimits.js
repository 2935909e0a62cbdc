export const FRIENDSHIP_LIMITS = {
  maxFriendCount: 500,
  maxDailyRequestCount: 50,
  maxDailySearchCount: 300,
  maxDailyBlockCount: 50,
  maxDailyReportCount: 10,
  declineCooldownDays: 30
};
