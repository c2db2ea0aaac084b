/** That hour in the server's time zone, on the day of `time` or some days after it. */
export function localHour(time: number, hour: number, daysLater: number = 0): number {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + daysLater, hour).getTime();
}
