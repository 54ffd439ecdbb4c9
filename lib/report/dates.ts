const DATE_FORMAT: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'long', day: 'numeric' };

/** "January 10, 2027". */
export function formatDate(date: Date): string {
  return date.toLocaleDateString('en-US', DATE_FORMAT);
}

/** "January 10, 2027 at 9:41 AM". */
export function formatDateTime(date: Date): string {
  return `${formatDate(date)} at ${date.toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' })}`;
}

/** A number that identifies the local calendar day: 20270110. */
export function getDayKey(date: Date): number {
  return date.getFullYear() * 10_000 + (date.getMonth() + 1) * 100 + date.getDate();
}

/** "Today", "Yesterday", "Jan 8" or "Jan 8, 2026". */
export function formatDayHeading(date: Date, now: Date): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (getDayKey(date) === getDayKey(now)) return 'Today';
  if (getDayKey(date) === getDayKey(yesterday)) return 'Yesterday';
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString('en-US', { month: 'short', day: 'numeric', year });
}
