import type { PlatformServices } from '@/platform/PlatformServices';
import { createRequiredContext } from './createRequiredContext';

export const [PlatformContext, usePlatform] =
  createRequiredContext<PlatformServices>('PlatformContext');
