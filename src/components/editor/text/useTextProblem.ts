import type { TextLayer } from '@surimono/document';
import type { EditorState } from '@surimono/editor';
import type { FontRegistry } from '@surimono/typography';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useEditor, useEditorState } from '@/contexts/EditorContext';

/** A text layer with characters that no font has or, if the list is empty, an unknown font. */
interface TextProblem {
  layerId: string;
  missingCharacters: string[];
}

function listVisibleTextLayers({ document }: EditorState): TextLayer[] {
  return document.layers.filter(layer => layer.type === 'text').filter(layer => !layer.hidden);
}

function findTextProblem(layers: TextLayer[], fonts: FontRegistry): TextProblem | null {
  for (const layer of layers.filter(fonts.isPrepared)) {
    const { missingCharacters, isFontMissing } = fonts.resolveFonts(layer);
    if (missingCharacters.length > 0 || isFontMissing) {
      return { layerId: layer.id, missingCharacters };
    }
  }
  return null;
}

/** Returns the lowest visible text layer that cannot be drawn as written. */
export function useTextProblem(): TextProblem | null {
  const editor = useEditor();
  const [problem, setProblem] = useState<TextProblem | null>(null);
  const textFields = useEditorState(
    useShallow(state =>
      listVisibleTextLayers(state).flatMap(({ id, fontId, text }) => [id, fontId, text]),
    ),
  );

  useEffect(() => {
    let isCurrent = true;
    const layers = listVisibleTextLayers(editor.getState());
    // The canvas reports a font that fails to load.
    void Promise.allSettled([editor.fonts.prepare(layers)]).then(
      () => isCurrent && setProblem(findTextProblem(layers, editor.fonts)),
    );
    return () => {
      isCurrent = false;
    };
  }, [editor, textFields]);

  return problem;
}
