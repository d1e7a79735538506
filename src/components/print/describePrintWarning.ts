import type { PrintWarning } from '@surimono/preflight';
import type { TFunction } from 'i18next';

const MAX_LISTED_CHARACTER_COUNT = 12;

function getTranslationKey(warning: PrintWarning) {
  if (warning.code === 'clipped' && warning.isOutside) {
    return 'outside';
  }
  return warning.code === 'low_contrast' && warning.layerId === null
    ? 'matching_background'
    : warning.code;
}

/** Returns a warning's title, explanation and fix label in the member's language. */
export function describePrintWarning(t: TFunction, warning: PrintWarning) {
  const key = getTranslationKey(warning);
  const replace =
    warning.code === 'missing_glyph'
      ? { characters: warning.characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ') }
      : warning;
  return {
    title: t(`print.warnings.${key}.title`),
    message: t(`print.warnings.${key}.message`, { replace }),
    fixLabel: t(`print.warnings.${key}.fix`, { replace }),
  };
}
