export { TitleSuggestions } from './components/TitleSuggestions';
export type { TitleSuggestion } from './parseTaskTitle';
