import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/overlays/Dialog';

import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';
import { LocationSection } from './LocationSection';
import type { SectionProps } from './MenuSection';
import { NotificationSection } from './NotificationSection';
import { WatchSection } from './WatchSection';

export function DevMenu(props: SectionProps) {
  return (
    <Dialog title="Dev menu" onClose={props.onClose}>
      <DataSection {...props} />
      <ClockSection {...props} />
      <LocationSection {...props} />
      <WatchSection {...props} />
      <NotificationSection {...props} />
      <Button label="Done" onPress={props.onClose} />
    </Dialog>
  );
}
