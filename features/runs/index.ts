export { RUN_SCREENS } from './routes';
export { ScaffoldScreen as RunListScreen } from '@/shared/components/ScaffoldScreen';
