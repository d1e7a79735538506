import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';
import { usePlatform } from '@/contexts/PlatformContext';
import { useTheme } from '@/theme';
import { createCollageSvg } from './createCollageSvg';

/** Fades into the surface at the bottom, and behind the status bar so that it stays legible. */
export const ArtworkCollage = memo(function Collage({ height }: { height: number }) {
  const { LinearGradient } = usePlatform();
  const { surfaceBase } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const [svg] = useState(createCollageSvg);
  return (
    <View aria-hidden style={{ height }}>
      <SvgXml xml={svg} width="100%" height={height} />
      <LinearGradient
        colors={[`${surfaceBase}F0`, `${surfaceBase}B0`, `${surfaceBase}00`]}
        style={[styles.topFade, { height: insets.top * 1.6 }]}
      />
      <LinearGradient
        colors={[`${surfaceBase}00`, `${surfaceBase}B0`, surfaceBase]}
        locations={[0, 0.55, 0.96]}
        style={styles.bottomFade}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  topFade: { position: 'absolute', top: 0, left: 0, right: 0 },
  bottomFade: { position: 'absolute', bottom: -1, left: 0, right: 0, height: '32%' },
});
