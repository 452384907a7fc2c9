export { useHasUnsavedInk, useInkEditor, useVisibleRegion } from './hooks';
export { InkCanvas } from './InkCanvas';
export { InkHistoryButtons } from './InkHistoryButtons';
export { InkPageView } from './InkPageView';
export { InkToolbar } from './InkToolbar';
export { PageSvg } from './PageSvg';
export { StylusSettings } from './StylusSettings';
