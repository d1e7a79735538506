import { ConfigurationError } from '../../environment';

/** The manifest or an option is unusable, so nothing can be imported. */
export class ManifestError extends ConfigurationError {}
