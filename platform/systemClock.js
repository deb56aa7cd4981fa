/** Returns the current instant as an ISO 8601 string in UTC. */
const getCurrentTime = () => new Date().toISOString();

/**
 * Returns the date in the device's current time zone as YYYY-MM-DD.
 *
 * Hermes caches the time zone of `Date` until the process ends, whereas each
 * new `Intl.DateTimeFormat` requests it from the OS, so the formatter must not
 * be cached. The en-US locale selects the Gregorian calendar and Latin digits.
 */
const getLocalDate = () => {
  const formatter = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = formatter.format(new Date()).split('/');
  return `${year}-${month}-${day}`;
};

export const systemClock = { getCurrentTime, getLocalDate };
