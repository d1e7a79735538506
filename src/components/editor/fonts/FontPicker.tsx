import { FlashList } from '@shopify/flash-list';
import { containsJapanese } from '@surimono/contracts/kana';
import type { Layer, TextLayer } from '@surimono/document';
import { getFontFace, type FontFace, type FontFamily } from '@surimono/fonts';
import { findNearestFace } from '@surimono/typography';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useEditor } from '@/contexts/EditorContext';
import { useFontPreviewsQuery } from '@/queries/fontPreviews';
import { FontFamilyRow } from './FontFamilyRow';
import { FontFilterBar } from './FontFilterBar';
import { FontListEmptyView } from './FontListEmptyView';
import { EMPTY_FONT_FILTER, filterFamilies, orderFamilies } from './fontSearch';
import { FontWeightChips } from './FontWeightChips';
import { useSavedFonts } from './useSavedFonts';

const REGULAR_STYLE = { weight: 400, italic: false };

function listFamilyIds(layers: readonly Layer[]): string[] {
  return layers.flatMap(layer =>
    layer.type === 'text' ? (getFontFace(layer.fontId)?.familyId ?? []) : [],
  );
}

/** Lists the font families, led by those in the design, and applies a choice to `layer` at once. */
export function FontPicker({ layer }: { layer: TextLayer }) {
  const editor = useEditor();
  const previews = useFontPreviewsQuery().data;
  const { recent, starred, addRecent, toggleStar } = useSavedFonts();
  const [filter, setFilter] = useState(EMPTY_FONT_FILTER);
  // The order is fixed on opening, so that rows do not move while fonts are tried.
  const [orderedFamilies] = useState(() =>
    orderFamilies(listFamilyIds([layer, ...editor.getState().document.layers]), layer.text),
  );
  const families = useMemo(
    () => filterFamilies(orderedFamilies, filter, { recent, starred }),
    [orderedFamilies, filter, recent, starred],
  );
  const selectedFace = getFontFace(layer.fontId);
  const [initialFace] = useState(selectedFace);
  // Survives passing through a family that lacks this weight or slant.
  const preferredStyle = useRef(selectedFace ?? REGULAR_STYLE);
  const isJapaneseText = containsJapanese(layer.text);

  // Only the final choice counts as used, not each font that was tried.
  const recordChoice = useEffectEvent(() => {
    if (selectedFace && selectedFace !== initialFace) {
      void addRecent(selectedFace.familyId);
    }
  });
  useEffect(() => () => recordChoice(), []);

  function selectFamily({ faces }: FontFamily) {
    Keyboard.dismiss();
    editor.updateLayer(layer.id, { fontId: findNearestFace(faces, preferredStyle.current)?.id });
  }

  function selectFace(face: FontFace) {
    preferredStyle.current = face;
    editor.updateLayer(layer.id, { fontId: face.id });
  }

  function renderFamily({ item: family }: { item: FontFamily }) {
    const isSelected = family.id === selectedFace?.familyId;
    return (
      <View>
        <FontFamilyRow
          family={family}
          preview={previews?.[family.id]}
          isSelected={isSelected}
          isStarred={starred.includes(family.id)}
          isJapaneseText={isJapaneseText}
          onSelect={() => selectFamily(family)}
          onToggleStar={() => void toggleStar(family.id)}
        />
        {isSelected && family.faces.length > 1 && (
          <FontWeightChips
            faces={family.faces}
            selectedFontId={layer.fontId}
            onSelect={selectFace}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.picker}>
      <FontFilterBar filter={filter} onChange={setFilter} />
      <FlashList
        // A new filter starts at the top of its list.
        key={JSON.stringify(filter)}
        data={families}
        keyExtractor={family => family.id}
        renderItem={renderFamily}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <FontListEmptyView group={filter.group} onShowAll={() => setFilter(EMPTY_FONT_FILTER)} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
});
