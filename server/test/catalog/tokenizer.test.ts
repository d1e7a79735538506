import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toKatakana } from 'wanakana';
import { analyzeText, getSubstringLexemes, getTitleLexeme } from '../../src/modules/search/lexemes';
import { listSpellingVariants } from '../../src/modules/search/spellingVariants';
import { getTermKey, tokenizeText } from '../../src/modules/search/tokenizer';

fc.configureGlobal({ seed: 20270108, numRuns: 300 });

const getKey = (text: string) => getTermKey(tokenizeText(text));
const listTexts = (text: string) => tokenizeText(text).map(token => token.text);
const createText = (alphabet: string, minLength = 0) =>
  fc.string({ unit: fc.constantFrom(...alphabet), minLength, maxLength: 30 });
const anyText = fc.oneof(fc.string({ unit: 'binary' }), createText("猫𠮷々のがネガｶﾞーＡaé1 -'、"));

test.each([
  ['Mt.Fuji、富士山（ふじ）', ['mt', 'fuji', '富士山', 'ふじ']],
  ['Tシャツ2027年', ['t', 'しゃつ', '2027', '年']],
  ['ｶﾞｰﾃﾞﾝ・Café', ['がーでん', 'cafe']],
  ['葛\u{E0100}飾区', ['葛飾区']],
  ["Basho's", ['bashos']],
])('splits %s into %j', (text, expected) => {
  expect(listTexts(text)).toEqual(expected);
});

test('tokenizing its own output changes nothing', () => {
  fc.assert(
    fc.property(anyText, text => {
      expect(listTexts(listTexts(text).join(' '))).toEqual(listTexts(text));
    }),
  );
});

test('gives one key for any case, width, kana script and normalization form', () => {
  fc.assert(
    fc.property(createText('abcsé 猫ねこがぱっゃ'), text => {
      const fullWidthText = text.replace(/[a-z]/g, letter =>
        String.fromCharCode(letter.charCodeAt(0) + 0xfee0),
      );
      const variants = [
        text.toUpperCase(),
        fullWidthText,
        toKatakana(text, { passRomaji: true }),
        text.normalize('NFD'),
      ];
      expect(new Set(variants.map(getKey))).toEqual(new Set([getKey(text)]));
    }),
  );
});

test('indexes a title under the lexemes of its own tokens', () => {
  fc.assert(
    fc.property(anyText, title => {
      expect(analyzeText({ titles: [title], keywords: [] }).lexemes).toEqual(
        expect.arrayContaining(tokenizeText(title).map(getTitleLexeme)),
      );
    }),
  );
});

test('indexes every Japanese substring of 3 or more characters', () => {
  const alphabet = '猫𠮷桜花々のがネコー';
  fc.assert(
    fc.property(
      createText(alphabet),
      createText(alphabet, 3),
      createText(alphabet),
      (head, part, tail) => {
        expect(analyzeText({ titles: [], keywords: [head + part + tail] }).lexemes).toEqual(
          expect.arrayContaining(tokenizeText(part).flatMap(getSubstringLexemes)),
        );
      },
    ),
  );
});

test('a row that has a word also has the substring lexemes of that word', () => {
  fc.assert(
    fc.property(fc.oneof(anyText, createText('天の川花火青森〆ゝヽー々ネ')), title => {
      const { lexemes, words } = analyzeText({ titles: [title], keywords: [] });
      expect(lexemes).toEqual(expect.arrayContaining(words.flatMap(getSubstringLexemes)));
    }),
  );
});

test("keeps the lexemes of a 5,000-character word within PostgreSQL's 2,046 bytes", () => {
  const { lexemes } = analyzeText({ titles: ['𠮷'.repeat(5000), 'a'.repeat(5000)], keywords: [] });
  expect(Math.max(...lexemes.map(lexeme => Buffer.byteLength(lexeme)))).toBeLessThan(2046);
});

test('a spelling variant has the original word among its own variants', () => {
  fc.assert(
    fc.property(createText('abcxyz', 1), fc.nat(), (word, index) => {
      const variants = listSpellingVariants(word);
      expect(listSpellingVariants(variants[index % variants.length])).toContain(word);
    }),
    { numRuns: 50 },
  );
});
