import type { Dispatch } from '../store/watchStore';

export interface ScreenProps {
  statusText: string | null;
  dispatch: Dispatch;
}
