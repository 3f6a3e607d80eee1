import {createContext, useContext} from 'react';
import type {Workspace} from '../services/workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

/** Returns the signed-in user's data and services. */
export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) {
    throw new Error('useWorkspace was called outside WorkspaceContext.');
  }
  return workspace;
}
