import type { Artwork } from '@surimono/document';
import { StyleSheet, View } from 'react-native';
import { ArtworkView } from './ArtworkView';

const COLUMN_COUNT = 2;
const MAX_ROW_COUNT = 8;

/** Repeats a pattern's tile to cover a square parent, which must clip it. */
export function PatternView({ artwork }: { artwork: Artwork }) {
  const aspectRatio = artwork.width / artwork.height;
  const rowCount = Math.min(MAX_ROW_COUNT, Math.ceil(COLUMN_COUNT * aspectRatio));
  return (
    <View style={[StyleSheet.absoluteFill, styles.grid]}>
      {Array.from({ length: COLUMN_COUNT * rowCount }, (_, index) => (
        <View key={index} style={{ width: `${100 / COLUMN_COUNT}%`, aspectRatio }}>
          <ArtworkView artwork={artwork} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
});
