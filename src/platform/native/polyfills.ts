import 'react-native-get-random-values';
import 'intl-pluralrules';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// fontkit decodes name tables in UTF-16BE and the Macintosh encodings.
Object.assign(globalThis, { TextDecoder });
