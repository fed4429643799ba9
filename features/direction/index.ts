export { DIRECTION_SCREENS } from './routes';
export { ScaffoldScreen as DirectionScreen } from '@/shared/components/ScaffoldScreen';
