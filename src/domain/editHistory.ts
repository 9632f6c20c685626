import type { EditPlan } from './editPlan';

const UNDO_STEPS = 50;

/** The plan, with those that Undo and Redo lead to. The nearest of each is last. */
export interface EditHistory {
  plan: EditPlan;
  undoStack: readonly EditPlan[];
  redoStack: readonly EditPlan[];
}

export function afterEdit(history: EditHistory, plan: EditPlan): EditHistory {
  if (plan === history.plan) return history;
  return { plan, undoStack: [...history.undoStack, history.plan].slice(-UNDO_STEPS), redoStack: [] };
}

export function afterUndo(history: EditHistory): EditHistory {
  const { plan, undoStack, redoStack } = history;
  const earlier = undoStack[undoStack.length - 1];
  return earlier
    ? { plan: earlier, undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, plan] }
    : history;
}

export function afterRedo(history: EditHistory): EditHistory {
  const { plan, undoStack, redoStack } = history;
  const later = redoStack[redoStack.length - 1];
  return later
    ? { plan: later, undoStack: [...undoStack, plan], redoStack: redoStack.slice(0, -1) }
    : history;
}
