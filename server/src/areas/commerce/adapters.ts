import type { Configuration } from '../../configuration';

/** The part of `Dependencies` that only commerce uses. */
export interface CommerceAdapters {}

export function createCommerceAdapters(_configuration: Configuration): CommerceAdapters {
  return {};
}
