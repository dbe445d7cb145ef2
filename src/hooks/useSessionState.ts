import { useStore } from 'zustand';
import type { SessionState } from '../services/session/SessionManager';
import { useServices } from './useServices';

export const useSessionState = <Value>(select: (state: SessionState) => Value): Value =>
  useStore(useServices().session.state, select);
