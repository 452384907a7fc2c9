import * as audience from './audienceStore';

const worksheet = { kind: 'material', materialId: 'worksheet', pageIndex: 0 } as const;
const privateNotebook = { kind: 'notebook', notebookId: 'private', pageIndex: 0 } as const;

const getShownContent = () => audience.selectAudienceContent(audience.useAudienceStore.getState());

/** What `useOfferedContent` does when one screen loses the focus to another. */
function changeScreen(content: audience.AudienceContent | null): void {
  audience.suspendProjecting();
  audience.setOfferedContent(content);
}

beforeEach(() => {
  audience.setOfferedContent(worksheet);
  audience.startProjecting();
});

it('does not project the next screen', () => {
  changeScreen(privateNotebook);
  expect(getShownContent()).toBeNull();
});

it('keeps a frozen picture on the next screen', () => {
  audience.toggleFreeze();
  changeScreen(privateNotebook);
  expect(getShownContent()).toEqual(worksheet);
});

it('stops projecting when unfrozen on a screen without content', () => {
  audience.toggleFreeze();
  changeScreen(null);
  audience.toggleFreeze();
  audience.setOfferedContent(privateNotebook);
  expect(getShownContent()).toBeNull();
});
