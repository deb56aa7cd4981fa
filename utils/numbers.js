export const calculatePct = (count, total) => Math.round((count / total) * 100);

export const sumXp = records =>
  records.reduce((total, record) => total + record.xp, 0);

export const formatNumber = value =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatCount = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
