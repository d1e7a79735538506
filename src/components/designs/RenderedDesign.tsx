import { Image, StyleSheet } from 'react-native';
import { useDesignImage } from '@/hooks/useDesignImage';
import { useDesignQuery } from '@/queries/designs';

const MAX_SIDE_PX = 400;

/** Fills its parent with a design that has no stored thumbnail. */
export function RenderedDesign({ designId }: { designId: string }) {
  const { uri } = useDesignImage(useDesignQuery(designId).data?.document, MAX_SIDE_PX);
  return uri ? (
    <Image source={{ uri }} resizeMode="stretch" style={StyleSheet.absoluteFill} />
  ) : null;
}
