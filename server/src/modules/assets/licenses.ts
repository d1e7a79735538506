const CREATIVE_COMMONS_PATTERN =
  /^(?:cc[\s_-]*|(?:https?:\/\/)?(?:www\.)?creativecommons\.org\/licenses\/)(by(?:[\s_-]*(?:nc|nd|sa))*)(?:[\s/_-]*v?(\d)(?:[.,](\d))?(?:[\s/_-]+([a-z]{2})\b)?)?/i;
const CC0_PATTERN = /^cc[\s-]?(0|zero)\b|creativecommons\.org\/publicdomain\/zero/i;
const NON_COMMERCIAL_PATTERN = /\bNC\b|non[\s-]?commercial|非営利|非商用|商用(利用)?(不可|禁止)/i;
const NO_DERIVATIVES_PATTERN = /\bND\b|no[\s-]?deriv|(改変|加工)(不可|禁止)/i;
const ATTRIBUTION_PATTERN = /\bCC[\s-]BY\b|attribution|表示/i;

/** Converts a Creative Commons URL or abbreviation to its SPDX identifier; other text is kept. */
export function normalizeLicense(license: string): string {
  const text = license.normalize('NFKC').replace(/\p{Dash}/gu, '-');
  if (CC0_PATTERN.test(text)) {
    return 'CC0-1.0';
  }
  const [, terms, major, minor = '0', jurisdiction] = CREATIVE_COMMONS_PATTERN.exec(text) ?? [];
  if (!terms) {
    return text;
  }
  return ['CC', ...(terms.match(/[a-z]{2}/gi) ?? []), major && `${major}.${minor}`, jurisdiction]
    .filter(Boolean)
    .join('-')
    .toUpperCase();
}

/** Returns the term of `license` that forbids editing the work or printing it for sale, if any. */
export function findLicenseRestriction(license: string): string | null {
  const text = `${license} ${normalizeLicense(license)}`;
  if (NON_COMMERCIAL_PATTERN.test(text)) {
    return 'non-commercial';
  }
  return NO_DERIVATIVES_PATTERN.test(text) ? 'no-derivatives' : null;
}

export function requiresAttribution(license: string): boolean {
  return ATTRIBUTION_PATTERN.test(normalizeLicense(license));
}

interface Attribution {
  name: string;
  creator: string | null;
  provider: string | null;
  license: string | null;
  sourceUrl: string | null;
}

/** Returns title, creator, license and source in a form that reads in both languages, or null. */
export function formatCreditLine({ name, creator, provider, license, sourceUrl }: Attribution) {
  if (license === null || !requiresAttribution(license)) {
    return null;
  }
  const rightsHolder = [creator, provider].filter(Boolean).join(' / ');
  const licenseName = license.replace(/^CC-(BY(?:-SA)?)-/, 'CC $1 ');
  return [`“${name}” © ${rightsHolder} (${licenseName})`, sourceUrl].filter(Boolean).join(' ');
}
