import i18next from 'i18next';
import {formatDate} from '../../i18n/formatters';
import {getVagueDeadline} from '../../stores/models/task_record';
import {formatSessionDate} from '../evidence/labels';

const YEAR = /\d{4}/;

/** Returns the due date, a vague deadline's phrase, or null. Without `today` it is never relative. */
export function getDueLabel(task, today) {
  if (task.dueDate) {
    return task.dueDate === today
      ? i18next.t('common.today')
      : formatDate(task.dueDate);
  }
  const text = getVagueDeadline(task);
  return text ? i18next.t('evidence.quote', {text}) : null;
}

/** Says how the mention's words became a date, or returns null when that needs no explanation. */
export function explainDueDate(mention, session) {
  const phrase = mention.deadlineExpression;
  if (!phrase || (mention.dueDate && YEAR.test(phrase))) {
    return null;
  }
  if (!mention.dueDate) {
    return i18next.t('evidence.vagueDate', {phrase});
  }
  const explanation = i18next.t(
    mention.startMs === null ? 'evidence.writtenDate' : 'evidence.spokenDate',
    {
      phrase,
      sessionDate: formatSessionDate(session),
      dueDate: formatDate(mention.dueDate, 'short'),
    },
  );
  // In some languages a short date ends with its own full stop.
  return explanation.replace(/\.\.$/, '.');
}
