import { PendingLayerFrame, type CanvasOverlayProps } from './PendingLayerFrame';
import { usePendingLayers } from './usePendingLayers';

export function PendingLayerFrames(props: CanvasOverlayProps) {
  return usePendingLayers()
    .filter(({ layer }) => !layer.hidden)
    .map(pending => <PendingLayerFrame key={pending.layer.id} {...pending} {...props} />);
}
