import {parseISO} from 'date-fns/parseISO';
import i18next from 'i18next';
import {DEFAULT_LANGUAGE, isRightToLeft} from './languages';

const DATE_STYLES = {
  short: {day: 'numeric', month: 'short'},
  long: {day: 'numeric', month: 'long'},
  weekdayShort: {weekday: 'short', day: 'numeric', month: 'short'},
  weekdayLong: {weekday: 'long', day: 'numeric', month: 'long'},
  full: {weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'},
  month: {month: 'long'},
};

const RIGHT_TO_LEFT_MARK = '\u200f';

let settings = {locale: DEFAULT_LANGUAGE, uses24HourClock: false};

// On Hermes, constructing an Intl formatter calls into the platform and is too slow for list rows.
const formatterCache = new Map();

export function configureFormatters({locale, uses24HourClock}) {
  settings = {locale, uses24HourClock};
  formatterCache.clear();
}

function getFormatter(Formatter, options) {
  const cacheKey = JSON.stringify(options);
  if (!formatterCache.has(cacheKey)) {
    formatterCache.set(cacheKey, new Formatter(settings.locale, options));
  }
  return formatterCache.get(cacheKey);
}

// parseISO reads "2027-03-05" as local midnight; the Date constructor reads it as UTC.
function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/**
 * Formats a Date, timestamp, ISO instant or "YYYY-MM-DD" in one of DATE_STYLES.
 * The year is added when it is not the current one. `timeZone` defaults to the device's.
 */
export function formatDate(value, style = 'weekdayShort', timeZone) {
  const date = parseDate(value);
  const year =
    date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return getFormatter(Intl.DateTimeFormat, {
    year,
    timeZone,
    ...DATE_STYLES[style],
  }).format(date);
}

export function formatTime(value) {
  return getFormatter(Intl.DateTimeFormat, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: settings.uses24HourClock ? 'h23' : 'h12',
  }).format(parseDate(value));
}

export function formatNumber(value, options = {maximumFractionDigits: 1}) {
  return getFormatter(Intl.NumberFormat, options).format(value);
}

export function formatPercent(fraction) {
  return formatNumber(fraction, {style: 'percent'});
}

export function formatPrice(amount, currency) {
  return formatNumber(amount, {style: 'currency', currency});
}

/** Formats an audio position as "4:12" or "1:04:12". */
export function formatTimestamp(positionMs) {
  const totalSeconds = Math.floor(positionMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  const [leadingPart, ...paddedParts] =
    hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [
    formatNumber(leadingPart),
    ...paddedParts.map(part => formatNumber(part, {minimumIntegerDigits: 2})),
  ].join(':');
}

/** Formats a length of time as "40 sec", "18 min" or "1 h 5 min". */
export function formatDuration(durationSec) {
  if (Math.round(durationSec) < 60) {
    return i18next.t('units.seconds', {seconds: Math.round(durationSec)});
  }
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18next.t('units.minutes', {minutes});
  }
  return minutes === 0
    ? i18next.t('units.hours', {hours})
    : i18next.t('units.hoursAndMinutes', {hours, minutes});
}

export function formatFileSize(byteCount) {
  return byteCount < 1e6
    ? i18next.t('units.kilobytes', {size: Math.ceil(byteCount / 1e3)})
    : i18next.t('units.megabytes', {size: byteCount / 1e6});
}

/** Keeps `text` in a right-to-left interface's order, also when it starts with a Latin name or a number. */
export function markDirection(text) {
  return isRightToLeft(i18next.language)
    ? `${RIGHT_TO_LEFT_MARK}${text}`
    : text;
}

/** Joins the non-empty `details` into a line such as "9:30 AM · 2 sessions". */
export function joinDetails(details) {
  const parts = details.filter(Boolean);
  return (parts.length > 1 ? parts.map(markDirection) : parts).join(' · ');
}
