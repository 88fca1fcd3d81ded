import i18next from 'i18next';
import {joinDetails} from '../../../i18n/formatters';

function renderSection({name, title, lines}) {
  return name === 'summary'
    ? [title, lines.map(({text}) => text).join(' ')]
    : [
        title,
        ...lines.map(({label, text}) =>
          label ? `• ${label}: ${text}` : `• ${text}`,
        ),
      ];
}

function renderTask({text, done, owner, due}) {
  const details = joinDetails([owner, due]);
  return `${done ? '☑' : '☐'} ${text}${details && ` (${details})`}`;
}

/** Renders the result of buildExportDocument as plain text. */
export function renderBriefText({
  title,
  details,
  participants,
  sections,
  tasks,
}) {
  const blocks = [
    [title, details, participants].filter(Boolean),
    ...sections.map(renderSection),
  ];
  if (tasks.length > 0) {
    blocks.push([i18next.t('tabs.tasks'), ...tasks.map(renderTask)]);
  }
  return blocks.map(lines => lines.join('\n')).join('\n\n');
}
