import type { MaterialMetadata } from '../material';

/** An illustration from an npm package, before conversion to artwork. */
export interface SvgIllustration extends Omit<MaterialMetadata, 'kind'> {
  createSvg(): string;
}
