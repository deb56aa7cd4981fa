// A date is a YYYY-MM-DD string. Arithmetic runs in UTC, where every day has
// 24 hours, so time zones and daylight saving cannot affect it.
import moment from 'moment';

const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

// Date.parse reads ISO dates as UTC, several times faster than moment's parser.
const parseDate = date => moment.utc(Date.parse(date));

export const isValidDate = date =>
  DATE_PATTERN.test(date) &&
  (date.slice(8) <= '28' || parseDate(date).date() === Number(date.slice(8)));

export const addDays = (date, dayCount) =>
  parseDate(date).add(dayCount, 'days').toISOString().slice(0, 10);

export const countDaysBetween = (startDate, endDate) =>
  parseDate(endDate).diff(parseDate(startDate), 'days');

export const formatWeekday = date => parseDate(date).format('dddd');

export const formatMonth = month =>
  parseDate(`${month}-01`).format('MMMM YYYY');

export const formatTimestampDate = timestamp =>
  moment(timestamp).format('D MMMM YYYY');
