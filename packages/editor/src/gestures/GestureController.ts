import {
  findLayer,
  getMaskSourceId,
  isPointInFrame,
  listGroupMembers,
  type DesignDocument,
  type Layer,
  type Point,
} from '@surimono/document';
import type { Editor } from '../Editor';
import { findHandleAtPoint, listHandles, type HandleId } from '../handles';
import { findLayerAtPoint, type AlphaSampler } from '../hitTesting';
import { isBackdrop } from '../placement';
import { getSelectionFrame, listSelectedLayers } from '../selection';
import {
  convertToDocumentPoint,
  convertToViewRect,
  type Viewport,
  type ViewportLimits,
} from '../viewport';
import { getGestureFeedback } from './feedback';
import { applyLayerGesture, createLayerGesture } from './layerGesture';
import { getDistance } from './pointers';
import type { CanvasGesture, LayerGesture, Pointers } from './types';

const DRAG_THRESHOLD_DP = 6;
const TAP_RADIUS_DP = 8;
/** How far outside the selection's frame a finger may land and still drag or pinch it. */
const DRAG_MARGIN_DP = 12;
const PINCH_MARGIN_DP = 28;
const DOUBLE_TAP_INTERVAL_MS = 320;
const DOUBLE_TAP_DISTANCE_DP = 32;

/** The view that a `GestureController` reads from and reports to. */
export interface GestureHost {
  getViewport(): Viewport;
  getViewportLimits(): ViewportLimits;
  getLayerAlpha: AlphaSampler;
  /** While true, a drag or pinch on the selected image moves it inside its frame. */
  isCropping(): boolean;
  /** Called when a gesture begins, and when a change in the number of fingers replaces it. */
  startGesture(gesture: CanvasGesture, pointers: Pointers): void;
  /** Shows the uncommitted result of a gesture whose `needsRedraw` is set. */
  previewDocument(document: DesignDocument, gesture: LayerGesture): void;
  /** Called after the gesture was committed or canceled. */
  endGesture(gesture: CanvasGesture): void;
  /** Called for a single tap on the layer that was already the whole selection. */
  activateLayer(layer: Layer): void;
  handleDoubleTap(layer: Layer | undefined): void;
}

type GestureState =
  | { name: 'idle' }
  | { name: 'pressed'; pointers: Pointers }
  | { name: 'active'; gesture: CanvasGesture }
  /** A pinch has ended; the remaining finger does nothing until it lifts. */
  | { name: 'finished' };

/** Turns touches into selection changes and edits. The editor changes only when a gesture ends. */
export class GestureController {
  private readonly editor: Editor;
  private readonly host: GestureHost;
  private state: GestureState = { name: 'idle' };
  private lastTap: { point: Point; timeMs: number } | null = null;

  constructor(editor: Editor, host: GestureHost) {
    this.editor = editor;
    this.host = host;
  }

  /** `pointers` includes the finger that landed. */
  handlePointerDown(pointers: Pointers): void {
    const { state } = this;
    if (pointers.count === 1) {
      this.cancel();
      this.state = { name: 'pressed', pointers };
    } else if (state.name !== 'active') {
      this.start(this.createPinch(pointers), pointers);
    } else if (state.gesture.kind === 'viewport') {
      this.start(this.createViewportGesture(pointers), pointers);
    } else if (state.gesture.kind === 'move') {
      const firstFinger = { first: pointers.first, second: pointers.first, count: 1 };
      const initialOffset = getGestureFeedback(state.gesture, firstFinger).transform.offset;
      this.start(
        { ...state.gesture, kind: 'pinch', startPointers: pointers, initialOffset },
        pointers,
      );
    } else if (state.gesture.kind !== 'pinch') {
      // The first finger of a pinch landed on a handle and moved before the second arrived.
      this.cancel();
      this.start(this.createPinch(pointers), pointers);
    }
    this.editor.isTouched = true;
  }

  handlePointerMove(pointers: Pointers): void {
    if (
      this.state.name === 'pressed' &&
      getDistance(this.state.pointers.first, pointers.first) > DRAG_THRESHOLD_DP
    ) {
      this.start(this.createDrag(this.state.pointers), pointers);
    }
    const gesture = this.state.name === 'active' ? this.state.gesture : null;
    if (gesture && gesture.kind !== 'viewport' && gesture.needsRedraw) {
      this.host.previewDocument(applyLayerGesture(this.editor, gesture, pointers), gesture);
    }
  }

  /** `pointers` includes the finger that lifted; `remainingPointers` does not. */
  handlePointerUp(pointers: Pointers, remainingPointers: Pointers | null, timeMs: number): void {
    const { state } = this;
    this.state = { name: remainingPointers ? 'finished' : 'idle' };
    this.editor.isTouched = remainingPointers !== null;
    if (state.name === 'pressed') {
      this.handleTap(state.pointers.first, timeMs);
    } else if (state.name === 'active') {
      const { gesture } = state;
      if (gesture.kind !== 'viewport') {
        this.editor.select(gesture.layerIds);
        this.editor.edit(() => applyLayerGesture(this.editor, gesture, pointers));
      } else if (remainingPointers) {
        this.start(this.createViewportGesture(remainingPointers), remainingPointers);
        return;
      }
      this.host.endGesture(gesture);
    }
  }

  /** Abandons the gesture in progress, leaving the document and its history unchanged. */
  cancel(): void {
    const { state } = this;
    this.state = { name: 'idle' };
    this.editor.isTouched = false;
    if (state.name === 'active') {
      this.host.endGesture(state.gesture);
    }
  }

  private start(gesture: CanvasGesture, pointers: Pointers): void {
    this.state = { name: 'active', gesture };
    this.lastTap = null;
    this.host.startGesture(gesture, pointers);
  }

  private createViewportGesture(startPointers: Pointers): CanvasGesture {
    return {
      kind: 'viewport',
      startPointers,
      viewport: this.host.getViewport(),
      limits: this.host.getViewportLimits(),
    };
  }

  private createGesture(
    layers: Layer[],
    startPointers: Pointers,
    handleId?: HandleId,
  ): CanvasGesture {
    const start = { startPointers, viewport: this.host.getViewport() };
    const gesture = createLayerGesture(this.editor, layers, start, handleId);
    if (!gesture) {
      return this.createViewportGesture(startPointers);
    }
    const movesCrop =
      !handleId && this.host.isCropping() && layers.every(({ type }) => type === 'image');
    return movesCrop
      ? { ...gesture, movesCrop, needsRedraw: true, snapLines: { x: [], y: [] } }
      : gesture;
  }

  /**
   * In order of priority: a handle, the selection, the layer under the finger, the view. A backdrop
   * is under every finger, so it moves only when it is selected and no other layer is touched.
   */
  private createDrag(pointers: Pointers): CanvasGesture {
    const state = this.editor.getState();
    const selectedLayers = listSelectedLayers(state);
    const handleId = this.findHandle(pointers.first);
    const isOnSelection = this.isOnMovableSelection(pointers.first, DRAG_MARGIN_DP);
    const isForeground = (layer: Layer) => !isBackdrop(layer, state.document);
    if (handleId || (isOnSelection && selectedLayers.some(isForeground))) {
      return this.createGesture(selectedLayers, pointers, handleId);
    }
    const layer = state.isMultiSelecting ? undefined : this.findSelectableLayer(pointers.first);
    if (layer && !layer.locked && isForeground(layer) && !this.host.isCropping()) {
      return this.createGesture(listGroupMembers(state.document, layer), pointers);
    }
    return this.createGesture(isOnSelection ? selectedLayers : [], pointers);
  }

  private createPinch(pointers: Pointers): CanvasGesture {
    const isOnSelection = [pointers.first, pointers.second].some(point =>
      this.isOnMovableSelection(point, PINCH_MARGIN_DP),
    );
    return this.createGesture(
      isOnSelection ? listSelectedLayers(this.editor.getState()) : [],
      pointers,
    );
  }

  private getSelectionOnScreen() {
    const layers = listSelectedLayers(this.editor.getState());
    const frame = getSelectionFrame(layers);
    return { layers, viewFrame: frame && convertToViewRect(frame, this.host.getViewport()) };
  }

  private findHandle(viewPoint: Point): HandleId | undefined {
    const { layers, viewFrame } = this.getSelectionOnScreen();
    return viewFrame ? findHandleAtPoint(viewPoint, listHandles(layers), viewFrame) : undefined;
  }

  private isOnMovableSelection(viewPoint: Point, marginDp: number): boolean {
    const { layers, viewFrame } = this.getSelectionOnScreen();
    return (
      viewFrame !== null &&
      layers.every(layer => !layer.locked) &&
      isPointInFrame(viewPoint, viewFrame, marginDp)
    );
  }

  /** Masked content stands for its source, unless the content itself is selected. */
  private findSelectableLayer(viewPoint: Point): Layer | undefined {
    const { document, selectedLayerIds } = this.editor.getState();
    const viewport = this.host.getViewport();
    const layer = findLayerAtPoint(
      document,
      convertToDocumentPoint(viewPoint, viewport),
      TAP_RADIUS_DP / viewport.scale,
      this.host.getLayerAlpha,
    );
    if (!layer || selectedLayerIds.includes(layer.id)) {
      return layer;
    }
    return findLayer(document, getMaskSourceId(layer)) ?? layer;
  }

  /** The first tap on a group selects all of it; a further tap selects one member. */
  private pickTappedLayer(layer: Layer): void {
    const { document, selectedLayerIds } = this.editor.getState();
    const memberIds = listGroupMembers(document, layer).map(({ id }) => id);
    const isInsideGroup = memberIds.some(id => selectedLayerIds.includes(id));
    this.editor.pickLayers(isInsideGroup ? [layer.id] : memberIds);
  }

  private handleTap(point: Point, timeMs: number): void {
    const { selectedLayerIds, isMultiSelecting } = this.editor.getState();
    const layer = this.findSelectableLayer(point);
    const isDoubleTap =
      this.lastTap !== null &&
      timeMs - this.lastTap.timeMs <= DOUBLE_TAP_INTERVAL_MS &&
      getDistance(this.lastTap.point, point) <= DOUBLE_TAP_DISTANCE_DP;
    this.lastTap = isDoubleTap ? null : { point, timeMs };
    const changesSelection = layer
      ? isMultiSelecting || selectedLayerIds.length !== 1 || selectedLayerIds[0] !== layer.id
      : isMultiSelecting || selectedLayerIds.length > 0;
    if (changesSelection) {
      if (layer) {
        this.pickTappedLayer(layer);
      } else {
        this.editor.clearSelection();
      }
    } else if (isDoubleTap) {
      this.host.handleDoubleTap(layer);
    } else if (layer) {
      this.host.activateLayer(layer);
    }
  }
}
