import type { ReactNode } from 'react';

import { DurationRow } from '@/shared/components/DurationRow';
import type { MeditationSessionItem } from '@/shared/domain/meditation/meditationSession';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { formatRecordDate } from '@/shared/utils/formatRecordDate';

interface MeditationSessionRowProps {
  session: MeditationSessionItem;
  /** Defaults to the session's date. */
  title?: string;
  leading?: ReactNode;
}

/** Opens the session's editor. */
export function MeditationSessionRow({ session, title, leading }: MeditationSessionRowProps) {
  const navigation = useStackNavigation();
  const { today, formatter } = useLocalContext();
  const { id, date, startedAt, utcOffsetMinutes, minutes, note } = session;
  return (
    <DurationRow
      title={title ?? formatRecordDate(date, today, formatter)}
      leading={leading}
      startTime={{ instant: startedAt, utcOffsetMinutes }}
      details={[note]}
      minutes={minutes}
      onPress={() => navigation.navigate('MeditationSessionEditor', { sessionId: id })}
    />
  );
}
