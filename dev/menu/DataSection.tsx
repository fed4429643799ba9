import { runWrite } from '@/features/core';
import { Button } from '@/shared/components/Button';

import { MenuSection, type SectionProps } from './MenuSection';

export function DataSection({ devTools, onClose }: SectionProps) {
  return (
    <MenuSection title="Data">
      <Button
        label="Load demo data"
        variant="neutral"
        onPress={() => void runWrite(devTools.loadDemoData).then(onClose)}
      />
    </MenuSection>
  );
}
