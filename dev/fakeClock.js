import { addDays } from '../utils/dates';

/** A clock that stays at noon of its date until the date is changed. */
export const createFakeClock = initialDate => {
  let date = initialDate;
  return {
    getCurrentTime: () => `${date}T12:00:00.000Z`,
    getLocalDate: () => date,
    setDate: nextDate => {
      date = nextDate;
    },
    advanceDays: dayCount => {
      date = addDays(date, dayCount);
    },
  };
};
