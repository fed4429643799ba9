export { RECORDING_SCREENS } from './routes';
export { ScaffoldScreen as ActiveRunBar } from '@/shared/components/ScaffoldScreen';
export { ScaffoldScreen as RunRecoveryPrompt } from '@/shared/components/ScaffoldScreen';
