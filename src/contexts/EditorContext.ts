import type { Format } from '@surimono/contracts/formats';
import type { Product, ProductVariant } from '@surimono/contracts/products';
import { findLayer, type Layer, type LayerType } from '@surimono/document';
import { listSelectedLayers, type Editor, type EditorState } from '@surimono/editor';
import type { Scene } from '@surimono/renderer';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createRequiredContext } from './createRequiredContext';

/** The open design. Its catalog entries are undefined until the catalog has loaded. */
export interface EditorDesign {
  designId: string;
  isProduct: boolean;
  format?: Format;
  product?: Product;
  variant?: ProductVariant;
  selectVariant(variant: ProductVariant): void;
}

export const [EditorContext, useEditor] = createRequiredContext<Editor>('EditorContext');

export const [EditorDesignContext, useEditorDesign] =
  createRequiredContext<EditorDesign>('EditorDesignContext');

export const [EditorSceneContext, useEditorScene] =
  createRequiredContext<Scene>('EditorSceneContext');

/** Receives the color that the member touches on the canvas. */
export interface ColorRequest {
  onPick(color: string): void;
}

/** Starts the eyedropper, or cancels it when given null. */
export const [EyedropperContext, useRequestColor] =
  createRequiredContext<(request: ColorRequest | null) => void>('EyedropperContext');

export function useEditorState<Value>(selectValue: (state: EditorState) => Value): Value {
  return useStore(useEditor().store, selectValue);
}

/** Returns the selected layers, bottom first. */
export function useSelectedLayers(): Layer[] {
  return useEditorState(useShallow(listSelectedLayers));
}

/** Returns the only selected layer, provided that it has `type` when one is given. */
export function useSelectedLayer<Type extends LayerType = LayerType>(type?: Type) {
  const hasType = (layer: Layer): layer is Extract<Layer, { type: Type }> =>
    type === undefined || layer.type === type;
  return useEditorState(({ document, selectedLayerIds: [layerId = null, ...otherIds] }) => {
    const layer = findLayer(document, layerId);
    return layer && otherIds.length === 0 && hasType(layer) ? layer : undefined;
  });
}
