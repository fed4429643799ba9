import { startApp } from '@/app/startApp';
import { createDeviceAdapters } from '@/services/platform/createDeviceAdapters';

startApp(createDeviceAdapters('daystride.db'));
