import { createStore, type StoreApi } from 'zustand/vanilla';

const MAX_STEP_COUNT = 200;

/** An operation that has been carried out. A function that throws leaves the history unchanged. */
export interface HistoryStep {
  undo(): void;
  redo(): void;
}

interface HistoryState {
  undoSteps: readonly HistoryStep[];
  redoSteps: readonly HistoryStep[];
}

export interface History {
  readonly state: StoreApi<HistoryState>;
  record(step: HistoryStep): void;
  undo(): void;
  redo(): void;
}

export function createHistory(): History {
  const state = createStore<HistoryState>(() => ({ undoSteps: [], redoSteps: [] }));
  return {
    state,
    record(step) {
      const undoSteps = [...state.getState().undoSteps, step].slice(-MAX_STEP_COUNT);
      state.setState({ undoSteps, redoSteps: [] });
    },
    undo() {
      const { undoSteps, redoSteps } = state.getState();
      const step = undoSteps.at(-1);
      if (!step) return;
      step.undo();
      state.setState({ undoSteps: undoSteps.slice(0, -1), redoSteps: [...redoSteps, step] });
    },
    redo() {
      const { undoSteps, redoSteps } = state.getState();
      const step = redoSteps.at(-1);
      if (!step) return;
      step.redo();
      state.setState({ undoSteps: [...undoSteps, step], redoSteps: redoSteps.slice(0, -1) });
    },
  };
}
