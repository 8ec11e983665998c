import { createContext, useContext } from 'react';

import type { SessionController } from './engine/session-controller';

export const SessionControllerContext = createContext<SessionController | null>(null);

export function useSessionController(): SessionController {
  const controller = useContext(SessionControllerContext);
  if (!controller)
    throw new Error('useSessionController requires a SessionControllerContext provider');
  return controller;
}
