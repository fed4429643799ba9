export { ScaffoldScreen as LogScreen } from '@/shared/components/ScaffoldScreen';
