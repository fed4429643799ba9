export { ScaffoldScreen as WatchRunAnnouncer } from '@/shared/components/ScaffoldScreen';
