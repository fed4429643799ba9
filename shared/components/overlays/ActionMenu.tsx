import { useState } from 'react';

import { PALETTE } from '@/shared/constants/colors';

import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Tile } from '../Tile';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  subtitle?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A "more" button that opens a sheet of secondary actions. `title` also labels the button. */
export function ActionMenu({ title, actions }: { title: string; actions: readonly MenuAction[] }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="more-horizontal"
        accessibilityLabel={title}
        onPress={() => setIsVisible(true)}
      />
      <Sheet title={title} isVisible={isVisible} onClose={() => setIsVisible(false)}>
        {actions.map(({ label, icon, subtitle, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={subtitle}
            leading={<Tile icon={icon} color={PALETTE[isDestructive ? 'rose' : 'green'].light} />}
            trailing={null}
            onPress={() => {
              setIsVisible(false);
              onPress();
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
