/** Returns the length of the longest sequence of consecutive days in ascending `epochDays`. */
export function findLongestStreak(epochDays: readonly number[]): number {
  let longestStreak = 0;
  let streak = 0;
  epochDays.forEach((epochDay, index) => {
    streak = epochDays[index - 1] === epochDay - 1 ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
  });
  return longestStreak;
}
