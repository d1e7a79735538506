// The package's root declarations bring React Native's globals, which conflict with Node's.
export type * from '@shopify/react-native-skia/lib/typescript/src/skia/types/Canvas';
export type * from '@shopify/react-native-skia/lib/typescript/src/skia/types/ColorFilter';
export type * from '@shopify/react-native-skia/lib/typescript/src/skia/types/Data';
export type * from '@shopify/react-native-skia/lib/typescript/src/skia/types/Image';
export type * from '@shopify/react-native-skia/lib/typescript/src/skia/types/ImageFilter';
export type * from '@shopify/react-native-skia/lib/typescript/src/skia/types/Matrix';
export type * from '@shopify/react-native-skia/lib/typescript/src/skia/types/Paint';
export type * from '@shopify/react-native-skia/lib/typescript/src/skia/types/Path';
export type * from '@shopify/react-native-skia/lib/typescript/src/skia/types/Rect';
export type * from '@shopify/react-native-skia/lib/typescript/src/skia/types/RRect';
export type * from '@shopify/react-native-skia/lib/typescript/src/skia/types/RuntimeEffect';
export type * from '@shopify/react-native-skia/lib/typescript/src/skia/types/Shader';
export type * from '@shopify/react-native-skia/lib/typescript/src/skia/types/Surface';
