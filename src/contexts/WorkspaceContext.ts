import type { Workspace } from '@/sync/workspace';
import { createRequiredContext } from './createRequiredContext';

export const [WorkspaceContext, useWorkspace] =
  createRequiredContext<Workspace>('WorkspaceContext');
