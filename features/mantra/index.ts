export { MANTRA_SCREENS } from './routes';
export { ScaffoldScreen as MantraCard } from '@/shared/components/ScaffoldScreen';
