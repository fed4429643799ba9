import type { ReactNode } from 'react';

import type { RecordTime } from '@/shared/domain/recordTime';
import { applyUtcOffset } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { toSingleLine } from '@/shared/utils/text';

import { ListRow } from './ListRow';
import { Text } from './Text';

interface DurationRowProps {
  title: string;
  startTime: RecordTime;
  /** Shown after the start time. Null items are omitted. */
  details: readonly (string | null)[];
  minutes: number;
  leading?: ReactNode;
  onPress: () => void;
}

/** A row for a timed record, such as an exercise entry or a meditation session. */
export function DurationRow({ startTime, details, minutes, ...rowProps }: DurationRowProps) {
  const { formatter } = useLocalContext();
  const { minuteOfDay } = applyUtcOffset(startTime.instant, startTime.utcOffsetMinutes);
  const parts = [formatter.formatTime(minuteOfDay), ...details.filter((text) => text !== null)];
  const duration = formatter.formatCount(minutes, 'minute');
  return (
    <ListRow
      {...rowProps}
      subtitle={toSingleLine(parts.join('\u00A0· '))}
      accessibilityLabel={[rowProps.title, duration, ...parts].join(', ')}
      trailing={<Text variant="bodyStrong">{`${formatter.formatNumber(minutes)} min`}</Text>}
    />
  );
}
