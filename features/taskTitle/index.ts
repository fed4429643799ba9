export { TitleSuggestions } from './components/TitleSuggestions';
export type { TitleSuggestion } from './parseTaskTitle';
export { splitTaskLines } from './splitTaskLines';
