/** Returns a time zone in which it is now between 06:00 and 18:00, for a test that must not cross local midnight. */
export function getDaytimeZone(): string {
  const utcHour = new Date().getUTCHours();
  return utcHour >= 6 && utcHour < 18 ? "Atlantic/Reykjavik" : "Pacific/Tarawa";
}
