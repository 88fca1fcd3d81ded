import {readdirSync, readFileSync} from 'node:fs';
import {getErrorKey} from '../../src/i18n/errors';
import english from '../../src/i18n/locales/en.json';

const NAMESPACES = Object.keys(english).join('|');

function listKeys(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([name, value]) =>
    typeof value === 'string'
      ? `${prefix}${name.replace(/_(one|other)$/, '')}`
      : listKeys(value, `${prefix}${name}.`),
  );
}

function readSources(directory) {
  return readdirSync(directory, {recursive: true})
    .filter(path => path.endsWith('.js'))
    .map(path => readFileSync(`${directory}/${path}`, 'utf8'));
}

function findMatches(text, pattern) {
  return [...text.matchAll(new RegExp(pattern, 'g'))].map(match => match[1]);
}

const keys = listKeys(english);
const source = ['src', 'web'].flatMap(readSources).join('\n');
const literalKeys = findMatches(source, `'((?:${NAMESPACES})\\.[\\w.]+)'`);

test('every key in the source is in the catalog', () => {
  expect(literalKeys.filter(key => !keys.includes(key))).toEqual([]);
});

test('every key in the catalog is used', () => {
  const templatePatterns = findMatches(
    source,
    `\`((?:${NAMESPACES})\\.[^\`]+)\``,
  ).map(template => new RegExp(`^${template.replace(/\${.*?}/g, '\\w+')}$`));
  const isUsed = key =>
    literalKeys.includes(key) ||
    templatePatterns.some(pattern => pattern.test(key));

  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});

test('every error code of the API has a message', () => {
  const schema = readFileSync('src/api/schema.d.ts', 'utf8');
  const errorCodes = findMatches(schema.match(/ ErrorCode: .*/)[0], '"(\\w+)"');

  expect(errorCodes).toContain('no_speech');
  expect(errorCodes.filter(code => !keys.includes(getErrorKey(code)))).toEqual(
    [],
  );
});
