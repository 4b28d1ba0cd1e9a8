import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ERROR_CODES} from '@scrawlback/common/error_codes.js';
import englishMessages from '../../src/locales/en.json';
import {listMessages} from '../../test/messages';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

const sourceText = readdirSync(SOURCE_DIRECTORY, {recursive: true})
  .filter(fileName => fileName.endsWith('.js'))
  .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
  .join('\n');

const englishKeys = listMessages(englishMessages).map(message => message.key);

function findInSource(pattern) {
  return [...sourceText.matchAll(pattern)].map(match => match[1]);
}

function isKeyUsed(key) {
  const [section, name] = key.split('.');
  if (sourceText.includes(`'${key}'`)) {
    return true;
  }
  if (section === 'errors') {
    return ERROR_CODES.includes(name) || sourceText.includes(`'${name}'`);
  }
  // A section such as backgrounds is read with a template: t(`backgrounds.${name}`).
  return sourceText.includes(`\`${section}.\${`);
}

describe('the English messages', () => {
  it('have every key that the source names', () => {
    const usedKeys = findInSource(/\bt\(\s*'([^']+)'/g);

    expect(usedKeys.filter(key => !englishKeys.includes(key))).toEqual([]);
  });

  it('have no unused key', () => {
    expect(englishKeys.filter(key => !isKeyUsed(key))).toEqual([]);
  });
});
