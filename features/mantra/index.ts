export { MantraActions } from './components/MantraActions';
export { MantraCard } from './components/MantraCard';
export { MantraSegment } from './components/MantraSegment';
export { MANTRA_SCREENS } from './routes';
export { useMantraStatus } from './hooks/useMantraStatus';
