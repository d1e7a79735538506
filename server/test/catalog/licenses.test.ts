import { expect, test } from 'vitest';
import {
  findLicenseRestriction,
  normalizeLicense,
  requiresAttribution,
} from '../../src/modules/assets/licenses';

test.each([
  ['https://creativecommons.org/licenses/by/4.0/', 'CC-BY-4.0', true],
  ['https://creativecommons.org/licenses/by/4.0/deed.ja', 'CC-BY-4.0', true],
  ['http://creativecommons.org/licenses/by-sa/2.1/jp/', 'CC-BY-SA-2.1-JP', true],
  ['ＣＣ　ＢＹ　４．０', 'CC-BY-4.0', true],
  ['cc_by', 'CC-BY', true],
  ['https://creativecommons.org/publicdomain/zero/1.0/', 'CC0-1.0', false],
  ['Apache-2.0', 'Apache-2.0', false],
])('reads %s as %s', (license, expected, isAttributed) => {
  expect(normalizeLicense(license)).toBe(expected);
  expect(requiresAttribution(license)).toBe(isAttributed);
  expect(findLicenseRestriction(license)).toBeNull();
});

test.each([
  ['CC-BY-NC-4.0', 'non-commercial'],
  ['cc_by_nc_sa', 'non-commercial'],
  ['Attribution-NonCommercial 4.0', 'non-commercial'],
  ['CC BY 4.0 (non-commercial use only)', 'non-commercial'],
  ['表示 - 非営利 4.0 国際', 'non-commercial'],
  ['https://creativecommons.org/licenses/by-nd/4.0/', 'no-derivatives'],
  ['Attribution-NoDerivs', 'no-derivatives'],
  ['表示 - 改変禁止', 'no-derivatives'],
])('classifies %s as %s', (license, expected) => {
  expect(findLicenseRestriction(license)).toBe(expected);
});
