import { describe, expect, it } from 'vitest';
import { createLayout, listLineTexts } from './layoutFixtures';

describe.each(['horizontal', 'vertical'])('%s line breaking', writingMode => {
  const wrapText = (text, length = 400) =>
    listLineTexts({ text, writingMode, sizing: 'wrap', w: length, h: length });

  it.each([
    ['春夏秋冬。花', ['春夏秋', '冬。花']],
    ['春夏秋冬」花', ['春夏秋', '冬」花']],
    ['春夏秋コーラ', ['春夏秋', 'コーラ']],
    ['春夏秋シャツ', ['春夏秋', 'シャツ']],
    ['春夏秋冬～', ['春夏秋', '冬～']],
    ['春夏秋「冬」', ['春夏秋', '「冬」']],
    ['春夏秋冬花', ['春夏秋冬', '花']],
  ])('breaks %s into %j', async (text, expectedLines) => {
    expect(await wrapText(text)).toEqual(expectedLines);
  });

  it.each([
    ['夏の新刊をご用意しました', ['夏の新刊を', 'ご用意しました']],
    ['本日のおすすめケーキ', ['本日の', 'おすすめケーキ']],
    ['新刊、ございます', ['新刊、', 'ございます']],
    ['春夏秋冬花鳥風月', ['春夏秋冬花鳥風', '月']],
  ])('breaks centered %s by phrase into %j', async (text, expectedLines) => {
    const fields = { text, writingMode, align: 'center', sizing: 'wrap', w: 700, h: 700 };
    expect(await listLineTexts(fields)).toEqual(expectedLines);
  });

  it('breaks Latin text between words and drops the space', async () => {
    expect(await wrapText('summer night', 450)).toEqual(['summer', 'night']);
  });

  it('splits a word that exceeds the line, but not before a period', async () => {
    const { naturalSize } = await createLayout({ text: 'MMMM' });
    expect(await wrapText('MMMM。', naturalSize.w + 1)).toEqual(['MMM', 'M。']);
  });

  it('places one cluster per line when the frame is narrower than one em', async () => {
    expect(await wrapText('春夏', 10)).toEqual(['春', '夏']);
  });

  it('breaks at CRLF, CR and U+2028', async () => {
    expect(await wrapText('春\r\n夏\r秋\u2028冬')).toEqual(['春', '夏', '秋', '冬']);
  });
});
