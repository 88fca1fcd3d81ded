import i18next from 'i18next';
import {formatDate, formatTimestamp, joinDetails} from '../../i18n/formatters';
import {getSessionNumber} from '../../stores/models/brief_record';

/** The date in the session's own time zone, which is the one that its deadlines were resolved against. */
export function formatSessionDate(session, style) {
  return formatDate(session.recordedAt, style, session.timeZone);
}

/** Returns a label such as "Session 2 · 3 March". */
export function getSessionLabel(brief, session) {
  return joinDetails([
    i18next.t('brief.session', {number: getSessionNumber(brief, session)}),
    formatSessionDate(session, 'long'),
  ]);
}

/** Returns "4:12" or "p. 3" for a line, mention or segment, and null for text without pages. */
export function getLocationLabel({startMs, page}) {
  if (startMs !== null) {
    return formatTimestamp(startMs);
  }
  return page === null ? null : i18next.t('evidence.pageShort', {page});
}

/** Returns a label such as "PDF · 12 pages". */
export function describeDocument({sourceType, pageCount}) {
  return joinDetails([
    i18next.t(`sourceTypes.${sourceType}`),
    pageCount > 1 && i18next.t('common.pageCount', {count: pageCount}),
  ]);
}
