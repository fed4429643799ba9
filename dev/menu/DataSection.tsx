import { useState } from 'react';

import { runWrite } from '@/features/core';
import { Button } from '@/shared/components/Button';

import { DAYS_IN_TEN_YEARS } from '../generator/generatorContext';
import { MenuSection, type SectionProps } from './MenuSection';

export function DataSection({ devTools, onClose }: SectionProps) {
  const [isLoading, setIsLoading] = useState(false);
  const loaders = [
    { label: 'Load demo data', load: devTools.loadDemoData },
    {
      label: 'Replace all with ten years',
      load: () => devTools.loadGeneratedData({ dayCount: DAYS_IN_TEN_YEARS, seed: 1 }),
    },
  ];
  return (
    <MenuSection title={isLoading ? 'Data: loading…' : 'Data'}>
      {loaders.map(({ label, load }) => (
        <Button
          key={label}
          label={label}
          variant="neutral"
          isDisabled={isLoading}
          onPress={() => {
            setIsLoading(true);
            void runWrite(load).then(onClose);
          }}
        />
      ))}
    </MenuSection>
  );
}
