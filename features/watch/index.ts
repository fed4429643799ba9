export { WatchRunAnnouncer } from './components/WatchRunAnnouncer';
