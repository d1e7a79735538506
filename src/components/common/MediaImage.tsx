import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useMediaUri } from '@/hooks/useMediaUri';
import type { Rendition } from '@surimono/contracts/uploads';
import { MOTION_DURATION_MS } from '@/theme';
import { Icon } from './Icon';

interface MediaImageProps {
  /** A storage path or a local reference. */
  mediaRef: string;
  rendition?: Rendition;
  /** Omit for a decorative image. */
  label?: string;
  /** Shown until the image has faded in. */
  placeholderColor?: string | null;
  resizeMode?: 'cover' | 'contain' | 'stretch';
  style?: StyleProp<ViewStyle>;
}

/** Shows a catalog, private or not yet uploaded image. `style` must give it a size. */
export function MediaImage({
  mediaRef,
  rendition = 'thumbnail',
  label,
  placeholderColor,
  resizeMode = 'cover',
  style,
}: MediaImageProps) {
  const { uri, hasFailed } = useMediaUri(mediaRef, rendition);
  const [loadedUri, setLoadedUri] = useState<string>();
  const reducesMotion = useReducedMotion();
  const isLoaded = uri !== undefined && uri === loadedUri;
  return (
    <View
      role={label ? 'img' : undefined}
      accessible={Boolean(label)}
      aria-label={label}
      aria-busy={!isLoaded && !hasFailed}
      style={[styles.frame, style]}
    >
      {uri !== undefined && (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          fadeDuration={0}
          onLoadEnd={() => setLoadedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {placeholderColor ? (
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: placeholderColor },
            isLoaded && styles.hidden,
            isLoaded && !reducesMotion && FADE,
          ]}
        />
      ) : null}
      {hasFailed && <Icon icon={ImageOff} tone="muted" />}
    </View>
  );
}

const FADE = { transitionProperty: 'opacity', transitionDuration: MOTION_DURATION_MS } as const;

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
});
