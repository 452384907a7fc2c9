import { create } from 'zustand';

/** Everything that the class may see. It refers to records by id, and has no room for other text. */
export type AudienceContent =
  | { kind: 'material'; materialId: string; pageIndex: number }
  | { kind: 'notebook'; notebookId: string; pageIndex: number }
  | {
      kind: 'tool';
      tool: 'noise' | 'jar' | 'challenges' | 'wheel' | 'timer';
      groupId: string | null;
    };

/** What the display showed when a freeze began, by key. It is here to outlive unplugging. */
export type FrozenValues = Map<string, unknown>;

interface AudienceState {
  /** What the focused screen offers to project. */
  offeredContent: AudienceContent | null;
  /** Set by Project and by Start class. Without it the display shows the neutral screen. */
  isProjecting: boolean;
  isBlank: boolean;
  /** What the display keeps showing while the teacher looks at something else. */
  frozenPicture: { content: AudienceContent; values: FrozenValues } | null;
  /** False fits the whole page; true shows the region that the teacher sees. */
  isFollowingZoom: boolean;
}

export const useAudienceStore = create<AudienceState>(() => ({
  offeredContent: null,
  isProjecting: false,
  isBlank: false,
  frozenPicture: null,
  isFollowingZoom: false,
}));

/** Null is the neutral screen. Blank covers this content without replacing it. */
export function selectAudienceContent(state: AudienceState): AudienceContent | null {
  if (!state.isProjecting) return null;
  return state.frozenPicture?.content ?? state.offeredContent;
}

export function startProjecting(): void {
  useAudienceStore.setState({ isProjecting: true, isBlank: false, frozenPicture: null });
}

export function stopProjecting(): void {
  useAudienceStore.setState({ isProjecting: false, isBlank: false, frozenPicture: null });
}

export function toggleBlank(): void {
  useAudienceStore.setState(({ isBlank }) => ({ isBlank: !isBlank }));
}

/** Unfreezing on a screen that offers nothing ends the projection, so the next screen stays private. */
export function toggleFreeze(): void {
  const { frozenPicture, offeredContent } = useAudienceStore.getState();
  if (offeredContent) {
    const picture = { content: offeredContent, values: new Map() };
    useAudienceStore.setState({ frozenPicture: frozenPicture ? null : picture });
  } else if (frozenPicture) stopProjecting();
}

export function toggleFollowZoom(): void {
  useAudienceStore.setState(({ isFollowingZoom }) => ({ isFollowingZoom: !isFollowingZoom }));
}

export function setOfferedContent(offeredContent: AudienceContent | null): void {
  useAudienceStore.setState({ offeredContent });
}

/** The next screen may be private, so it is projected only on request. A frozen picture stays. */
export function suspendProjecting(): void {
  useAudienceStore.setState(({ frozenPicture }) => ({ isProjecting: frozenPicture !== null }));
}

/** Projects again, still blank or frozen if it was. */
export function resumeProjecting(): void {
  useAudienceStore.setState({ isProjecting: true });
}
