import escapeHtml from 'escape-html';
import i18next from 'i18next';
import {isRightToLeft} from '../../../i18n/languages';
import {PRINT_STYLES} from './print_styles';

/** Every string reaches the body through this. `bdi` keeps a name or a date in its own direction. */
function renderText(text) {
  return `<bdi>${escapeHtml(text ?? '')}</bdi>`;
}

function renderLines({name, lines}) {
  if (name === 'summary') {
    return `<p class="summary">${renderText(lines.map(({text}) => text).join(' '))}</p>`;
  }
  const items = lines.map(({label, text}) =>
    name === 'keyNumbers'
      ? `<li><small>${renderText(label)}</small>${renderText(text)}</li>`
      : `<li>${renderText(text)}</li>`,
  );
  return `<ul class="${name}">${items.join('')}</ul>`;
}

function renderSection(title, content) {
  return `<section><h2>${renderText(title)}</h2>${content}</section>`;
}

function renderTaskRow({text, done, owner, due}) {
  const cells = [text, owner, due].map(
    value => `<td>${renderText(value)}</td>`,
  );
  return `<tr class="${done ? 'done' : 'open'}">${cells.join('')}</tr>`;
}

function renderTasks(tasks) {
  const headings = ['tasks.textLabel', 'tasks.owner', 'tasks.due'].map(
    key => `<th>${renderText(i18next.t(key))}</th>`,
  );
  return renderSection(
    i18next.t('tabs.tasks'),
    `<table>
      <thead><tr>${headings.join('')}</tr></thead>
      <tbody>${tasks.map(renderTaskRow).join('')}</tbody>
    </table>`,
  );
}

/** Renders the result of buildExportDocument as a page to print. */
export function renderBriefHtml({
  title,
  language,
  details,
  participants,
  sections,
  tasks,
}) {
  return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(title)}</title>
    <style>${PRINT_STYLES}</style>
  </head>
  <body>
    <header>
      <h1>${renderText(title)}</h1>
      <p>${renderText(details)}</p>
      <p>${renderText(participants)}</p>
    </header>
    ${sections.map(section => renderSection(section.title, renderLines(section))).join('')}
    ${tasks.length > 0 ? renderTasks(tasks) : ''}
    <footer>${renderText(i18next.t('share.footer'))}</footer>
  </body>
</html>`;
}
