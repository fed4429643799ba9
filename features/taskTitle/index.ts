export { TitleSuggestions } from './components/TitleSuggestions';
