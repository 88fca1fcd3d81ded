import i18next from 'i18next';
import {
  describeDocument,
  formatSessionDate,
} from '../../components/evidence/labels';
import {formatDuration, joinDetails} from '../../i18n/formatters';
import {
  getLatestSession,
  getSessionNumber,
} from '../../stores/models/brief_record';

/** Returns a line such as "Wed 3 Mar · 42 min · 2 sessions", for `selectedSession` or the whole brief. */
export function describeBrief(brief, selectedSession, dateStyle) {
  const session = selectedSession ?? getLatestSession(brief);
  const sessionLabel = selectedSession
    ? i18next.t('brief.session', {number: getSessionNumber(brief, session)})
    : i18next.t('common.sessionCount', {count: brief.sessions.length});
  return joinDetails([
    formatSessionDate(session, dateStyle),
    brief.kind === 'meeting'
      ? formatDuration(session.durationSec)
      : describeDocument(session),
    brief.sessions.length > 1 && sessionLabel,
  ]);
}

export function getSectionTitle(brief, sectionName) {
  const isGist = brief.kind === 'document' && sectionName === 'summary';
  return i18next.t(`brief.sections.${isGist ? 'gist' : sectionName}`);
}
