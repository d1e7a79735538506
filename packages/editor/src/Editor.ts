import {
  addLayers,
  DocumentError,
  duplicateLayers,
  listLayers,
  mapLayers,
  patchLayer,
  removeLayers,
  replaceImage,
  transformLayers,
  updateLayer,
  type DesignDocument,
  type ImageSource,
  type Layer,
  type LayerPatch,
  type TextLayer,
} from '@surimono/document';
import { fitTextFrame, type FontRegistry } from '@surimono/typography';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  beginTransaction,
  cancelTransaction,
  commitTransaction,
  createHistory,
  mapHistory,
  recordDocument,
  redoStep,
  undoStep,
  type History,
} from './history';
import {
  createArtworkLayer,
  createImageLayer,
  getBackdropIndex,
  getCascadeOffset,
  positionNewLayer,
  type ArtworkSource,
} from './placement';
import { listEditableIds, restackSelection, type StackingMove } from './selection';
import { assertValidEdit, listChangedLayers } from './validation';

export interface EditorState extends History {
  selectedLayerIds: readonly string[];
  /** While true, a tap adds a layer to the selection or removes it. */
  isMultiSelecting: boolean;
  activeToolId: string | null;
}

interface EditorOptions {
  document: DesignDocument;
  fonts: FontRegistry;
  /** How far a product's artwork extends beyond the document; 0 for a digital format. */
  bleedPx?: number;
  /** Receives the `DocumentError` of a refused edit, or the error of a font that failed to load. */
  onError: (error: unknown) => void;
}

type DocumentEdit = (document: DesignDocument) => DesignDocument;

/** The state of one open design: its history, selection and active tool. */
export class Editor {
  readonly store: StoreApi<EditorState>;
  readonly fonts: FontRegistry;
  readonly bleedPx: number;
  /** True while a finger is on the canvas. Background work waits on it; the store never holds it. */
  isTouched = false;
  private readonly onError: EditorOptions['onError'];

  constructor({ document, fonts, bleedPx = 0, onError }: EditorOptions) {
    this.fonts = fonts;
    this.bleedPx = bleedPx;
    this.onError = onError;
    this.store = createStore<EditorState>(() => ({
      ...createHistory(document),
      selectedLayerIds: [],
      isMultiSelecting: false,
      activeToolId: null,
    }));
  }

  getState(): EditorState {
    return this.store.getState();
  }

  /** Applies an undoable edit. Returns false, and changes nothing, if it would break a limit. */
  edit(applyEdit: DocumentEdit): boolean {
    const state = this.getState();
    let next: DesignDocument;
    try {
      next = this.fitTextFrames(state.document, applyEdit(state.document));
      assertValidEdit(state.document, next);
    } catch (error) {
      if (!(error instanceof DocumentError)) {
        throw error;
      }
      this.onError(error);
      return false;
    }
    if (next !== state.document) {
      this.setHistory(recordDocument(state, next));
    }
    return true;
  }

  /** Applies an edit to every snapshot, so that undo cannot revert it. */
  amendHistory(applyEdit: DocumentEdit): void {
    this.setHistory(mapHistory(this.getState(), applyEdit));
  }

  /** Groups the edits that follow into one undo step. Does nothing inside a transaction. */
  beginTransaction(): void {
    this.setHistory(beginTransaction(this.getState()));
  }

  commitTransaction(): void {
    this.setHistory(commitTransaction(this.getState()));
  }

  cancelTransaction(): void {
    this.setHistory(cancelTransaction(this.getState()));
  }

  undo(): void {
    this.setHistory(undoStep(this.getState()));
  }

  redo(): void {
    this.setHistory(redoStep(this.getState()));
  }

  select(layerIds: readonly string[]): void {
    const state = this.getState();
    const selectedLayerIds = listLayers(state.document, layerIds).map(layer => layer.id);
    this.store.setState({ ...commitTransaction(state), selectedLayerIds });
  }

  /** Selects layers as a tap does: alone, or toggled within the selection while multi-selecting. */
  pickLayers(layerIds: readonly string[]): void {
    const { selectedLayerIds, isMultiSelecting } = this.getState();
    const otherIds = isMultiSelecting ? selectedLayerIds.filter(id => !layerIds.includes(id)) : [];
    const isRemoved = isMultiSelecting && otherIds.length < selectedLayerIds.length;
    this.select(isRemoved ? otherIds : [...otherIds, ...layerIds]);
  }

  clearSelection(): void {
    this.select([]);
    this.setMultiSelecting(false);
  }

  setMultiSelecting(isMultiSelecting: boolean): void {
    this.store.setState({ isMultiSelecting });
  }

  openTool(activeToolId: string): void {
    this.store.setState({ ...commitTransaction(this.getState()), activeToolId });
  }

  closeTool(): void {
    this.store.setState({ ...commitTransaction(this.getState()), activeToolId: null });
  }

  /** Closes the active tool, or else clears the selection. Returns false when there was neither. */
  dismissInnermost(): boolean {
    const { activeToolId, selectedLayerIds, isMultiSelecting } = this.getState();
    if (activeToolId !== null) {
      this.closeTool();
      return true;
    }
    this.clearSelection();
    return isMultiSelecting || selectedLayerIds.length > 0;
  }

  updateLayer(layerId: string, patch: LayerPatch): boolean {
    return this.edit(document => updateLayer(document, layerId, patch));
  }

  /** Adds `layer` at `index`, on top by default, and selects it. */
  addLayer(layer: Layer, index?: number): boolean {
    const isAdded = this.edit(document => addLayers(document, [layer], index));
    if (isAdded) {
      this.store.setState({ selectedLayerIds: [layer.id], isMultiSelecting: false });
    }
    return isAdded;
  }

  /** Adds `layer` at the center of the canvas. */
  insertLayer(layer: Layer): boolean {
    return this.addLayer(this.positionLayer(layer));
  }

  /** Returns `layer` with the frame that `insertLayer` gives it. */
  positionLayer(layer: Layer): Layer {
    return positionNewLayer(this.getState().document, this.fitLayer(layer));
  }

  addImage(image: ImageSource): boolean {
    return this.insertLayer(createImageLayer(this.getState().document, image));
  }

  /** Shows `image` in the layer `replaceLayerId`, or adds it when no layer is named. */
  insertOrReplaceImage(image: ImageSource, replaceLayerId?: string): boolean {
    this.commitTransaction();
    return replaceLayerId === undefined
      ? this.addImage(image)
      : this.edit(document => replaceImage(document, replaceLayerId, image));
  }

  /** Adds an illustration at the center, or a pattern behind the other layers. */
  addArtwork(source: ArtworkSource): boolean {
    const { document } = this.getState();
    const layer = createArtworkLayer(document, source, this.bleedPx);
    return source.isPattern
      ? this.addLayer(layer, getBackdropIndex(document))
      : this.insertLayer(layer);
  }

  /** Applies an operation to the selected layers that are not locked. */
  editSelection(
    applyEdit: (document: DesignDocument, layerIds: string[]) => DesignDocument,
  ): boolean {
    return this.edit(document => applyEdit(document, listEditableIds(this.getState())));
  }

  /** Overwrites fields of every selected layer, locked or not. */
  updateSelection(patch: LayerPatch): boolean {
    const { selectedLayerIds } = this.getState();
    return this.edit(document =>
      mapLayers(document, selectedLayerIds, layer => patchLayer(layer, patch)),
    );
  }

  /** Moves, scales or rotates the unlocked selection, with the content that it masks. */
  transformSelection(transform: (layer: Layer) => Layer): boolean {
    return this.editSelection((document, ids) => transformLayers(document, ids, transform));
  }

  reorderSelection(move: StackingMove): boolean {
    return this.editSelection((document, ids) =>
      restackSelection({ document, selectedLayerIds: ids }, move),
    );
  }

  removeSelection(): boolean {
    return this.editSelection(removeLayers);
  }

  /** Copies the selection and selects the copies. */
  duplicateSelection(): boolean {
    const { selectedLayerIds } = this.getState();
    let copyIds: string[] = [];
    const isAdded = this.edit(document => {
      const result = duplicateLayers(document, selectedLayerIds, getCascadeOffset(document));
      copyIds = result.copyIds;
      return result.document;
    });
    if (isAdded) {
      this.select(copyIds);
    }
    return isAdded;
  }

  /** Fits the frame of a text layer to its text, provided that its fonts are loaded. */
  fitLayer(layer: Layer): Layer {
    return layer.type === 'text' && this.fonts.isPrepared(layer)
      ? fitTextFrame(layer, this.fonts)
      : layer;
  }

  private fitTextFrames(previous: DesignDocument, next: DesignDocument): DesignDocument {
    const textLayers = listChangedLayers(previous, next).filter(layer => layer.type === 'text');
    const pendingLayers = textLayers.filter(layer => !this.fonts.isPrepared(layer));
    if (pendingLayers.length > 0) {
      this.fitAfterLoading(pendingLayers).catch(this.onError);
    }
    const layerIds = textLayers.map(layer => layer.id);
    return mapLayers(next, layerIds, layer => this.fitLayer(layer));
  }

  /** The fit belongs to the edit that caused it, so it amends every snapshot holding `layers`. */
  private async fitAfterLoading(layers: TextLayer[]): Promise<void> {
    await this.fonts.prepare(layers);
    const fittedLayers = new Map<Layer, Layer>(layers.map(layer => [layer, this.fitLayer(layer)]));
    const layerIds = layers.map(layer => layer.id);
    this.amendHistory(document =>
      mapLayers(document, layerIds, layer => fittedLayers.get(layer) ?? layer),
    );
  }

  /** Also drops from the selection any layer that the new document lacks. */
  private setHistory(history: History): void {
    const { selectedLayerIds, isMultiSelecting } = this.getState();
    const remainingIds = listLayers(history.document, selectedLayerIds).map(layer => layer.id);
    this.store.setState(
      remainingIds.length === selectedLayerIds.length
        ? history
        : {
            ...history,
            selectedLayerIds: remainingIds,
            isMultiSelecting: isMultiSelecting && remainingIds.length > 0,
          },
    );
  }
}
