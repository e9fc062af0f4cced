import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as en from '../../src/locales/en';
import * as zhHans from '../../src/locales/zh-Hans';

const SOURCE = join(__dirname, '../../src');

/** Each text by its dotted key; a list's items are numbered. */
function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
}

const english = new Map(flatten(en));
const chinese = new Map(flatten(zhHans));
const keys = [...english.keys()];

/** The app's source, without its comments. */
const code = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
  .filter(file => /\.tsx?$/.test(file) && !/^locales.(en|zh-Hans)/.test(file))
  .map(file => readFileSync(join(SOURCE, file), 'utf8'))
  .join('\n')
  .replace(/^\s*(\/\/|\/?\*).*$/gm, '');
const words = new Set(code.match(/[\w-]+/g)?.flatMap(word => [word, ...word.split('-')]));

/** Every quoted key in the code, such as 'home.title' or `home.hints.${kind}`. */
const quotedKey = new RegExp(
  `['"\`]((?:${Object.keys(en).join('|')})\\.(?:[\\w.-]|\\$\\{[^}]+\\})+)['"\`]`,
  'g',
);
const references = [...new Set([...code.matchAll(quotedKey)].map(match => match[1]))].map(text => {
  const parts = text.split(/\$\{[^}]+\}/).map(part => part.replaceAll('.', '\\.'));
  return { text, pattern: new RegExp(`^${parts.join('([^.]+)')}(?:\\.\\d+(?:\\.\\w+)?)?$`) };
});

/** A computed part of a key counts only if the code names it somewhere. */
const isUsed = (key: string): boolean =>
  references.some(({ pattern }) =>
    pattern
      .exec(key)
      ?.slice(1)
      .every(part => words.has(part)),
  );

const placeholders = (text = ''): string =>
  [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join(' ');

test('both languages have the same keys', () => {
  expect([...chinese.keys()].sort()).toEqual([...keys].sort());
});

test('no text is empty', () => {
  expect([...english, ...chinese].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('both languages use the same placeholders', () => {
  const differs = (key: string) =>
    placeholders(english.get(key)) !== placeholders(chinese.get(key));
  expect(keys.filter(differs)).toEqual([]);
});

test('no sentence is left in English', () => {
  expect([...chinese].filter(([, text]) => /[a-z]+ [a-z]+ [a-z]+/.test(text))).toEqual([]);
});

test('every key that the code asks for exists', () => {
  const missing = references.filter(({ pattern }) => !keys.some(key => pattern.test(key)));
  expect(missing.map(({ text }) => text)).toEqual([]);
});

test('every key is used', () => {
  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});

test('a control that the Chinese text quotes has that label', () => {
  const labels = new Set(chinese.values());
  const quoted = [...labels].flatMap(text => text.match(/(?<=「)[^」{]+(?=」)/g) ?? []);
  expect(quoted.length).toBeGreaterThan(20);
  expect(quoted.filter(label => !labels.has(label))).toEqual([]);
});
