const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);

/** `formatCount(1, 'credit')` is "1 credit"; `formatCount(1200, 'credit')` is "1,200 credits". */
export const formatCount = (count, noun) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

/** Formats whole seconds as m:ss. */
export const formatDuration = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Formats an ISO time as a local date, "8 Jan", with the year when it differs from that of `now`. */
export const formatDate = (isoTime, now = new Date()) => {
  const date = new Date(isoTime);
  const dayAndMonth = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
  return date.getFullYear() === now.getFullYear()
    ? dayAndMonth
    : `${dayAndMonth} ${date.getFullYear()}`;
};

/** Like `formatDate`, with "Today" and "Yesterday". */
export const formatRelativeDate = (isoTime, now = new Date()) => {
  const yesterday = new Date(now);
  yesterday.setDate(now.getDate() - 1);
  const relativeNames = {
    [now.toDateString()]: 'Today',
    [yesterday.toDateString()]: 'Yesterday',
  };
  return (
    relativeNames[new Date(isoTime).toDateString()] ?? formatDate(isoTime, now)
  );
};
