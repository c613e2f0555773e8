// Chooses the haptic for an action. The handler is not looking, so each mark has its own.

import type { MarkType } from '../../../frontend/domain/stopwatch';
import { shouldPromptElimination, type Session, type SessionAction } from './session';

export type HapticCue = MarkType | 'eliminationPrompt' | 'start' | 'stop' | 'undo' | 'click';

export function selectHapticCue(action: SessionAction, nextSession: Session): HapticCue {
  switch (action.type) {
    case 'refusal':
      return nextSession.run && shouldPromptElimination(nextSession.run) ? 'eliminationPrompt' : 'refusal';
    case 'confirmElimination':
      return 'elimination';
    case 'fault':
    case 'elimination':
    case 'start':
    case 'stop':
    case 'undo':
      return action.type;
    default:
      return 'click';
  }
}
