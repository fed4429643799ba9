export type { TitleFields } from './applyTitleDetails';
export { DetailChips } from './components/DetailChips';
export { TitleSuggestions } from './components/TitleSuggestions';
export { readQuickAddText, type RemovedDetails } from './readQuickAddText';
export { splitTaskLines } from './splitTaskLines';
