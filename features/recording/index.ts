export { RECORDING_SCREENS } from './routes';
export { ActiveRunBar } from './components/ActiveRunBar';
export { RunRecoveryPrompt } from './components/RunRecoveryPrompt';
