import { expect, it } from 'vitest';
import { parseDecimal, parseHexColor, parseWebUrl } from '../src';

it.each([
  ['d41f6b', '#D41F6B'],
  [' #f0a ', '#FF00AA'],
  ['＃Ｄ４１Ｆ６Ｂ８０', '#D41F6B80'],
  ['#12345', null],
  ['red', null],
])('parses the color %j as %j', (text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});

it.each([
  ['12.5', 12.5],
  ['ー１。５', -1.5],
  ['－２０', -20],
  ['1e1', null],
  ['1,200', null],
  ['', null],
])('parses the number %j as %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each([
  [' example.com/shop ', 'https://example.com/shop'],
  ['http://example.com:8080?a=1', 'http://example.com:8080?a=1'],
  ['ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｃｏｍ', 'https://example.com'],
  ['https://example.com/新刊（２）', 'https://example.com/新刊（２）'],
  ['例え.jp/@booth', 'https://例え.jp/@booth'],
  ['name@example.com', null],
  ['ftp://example.com', null],
  ['my shop', null],
  [`example.com/${'a'.repeat(500)}`, null],
])('parses the URL %j as %j', (text, expected) => {
  expect(parseWebUrl(text)).toBe(expected);
});
