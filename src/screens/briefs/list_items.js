import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {subDays} from 'date-fns/subDays';
import {getLatestSession} from '../../stores/models/brief_record';
import {sortByKey} from '../../utils/sorting';

function findDateGroup(timestamp, todayStart) {
  const yesterdayStart = subDays(todayStart, 1);
  if (timestamp >= todayStart) {
    return {period: 'today', startMs: todayStart.getTime()};
  }
  if (timestamp >= yesterdayStart) {
    return {period: 'yesterday', startMs: yesterdayStart.getTime()};
  }
  return {period: 'month', startMs: startOfMonth(timestamp).getTime()};
}

/**
 * Flattens runs and briefs, newest first, into list items under a header for today, yesterday and
 * each earlier month. `today` is "YYYY-MM-DD".
 */
export function buildListItems({runs, briefs, today}) {
  const rows = [
    ...runs.map(run => ({
      type: 'run',
      record: run,
      timestamp: Date.parse(run.createdAt),
    })),
    ...briefs.map(brief => ({
      type: 'brief',
      record: brief,
      timestamp: Date.parse(getLatestSession(brief).recordedAt),
    })),
  ];
  const sortedRows = sortByKey(rows, row => -row.timestamp);
  const todayStart = parseISO(today);
  const items = [];
  let group = null;
  sortedRows.forEach(({type, record, timestamp}, index) => {
    const isFirst = group === null || timestamp < group.startMs;
    if (isFirst) {
      group = findDateGroup(timestamp, todayStart);
      items.push({
        type: 'header',
        key: `${group.period}-${group.startMs}`,
        period: group.period,
        timestamp,
      });
    }
    const nextRow = sortedRows[index + 1];
    const isLast = !nextRow || nextRow.timestamp < group.startMs;
    items.push({
      type,
      key: record.id,
      record,
      period: group.period,
      timestamp,
      isFirst,
      isLast,
    });
  });
  return items;
}
