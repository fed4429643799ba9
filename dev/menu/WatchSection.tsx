import { Button } from '@/shared/components/Button';
import { MS_PER_MINUTE } from '@/shared/domain/localDate';
import { getUtcOffsetMinutes } from '@/shared/domain/timeZone';

import { createWatchPayload } from '../samples/watchPayloads';
import { MenuSection, type SectionProps } from './MenuSection';

const SAMPLE_AGE_MS = 40 * MS_PER_MINUTE;

export function WatchSection({ devTools, onClose }: SectionProps) {
  const { watchInbox, clock, generateId } = devTools.adapters;

  function createRunJson(segmentMeters: number[]) {
    const startedAt = clock.getTime() - SAMPLE_AGE_MS;
    const payload = createWatchPayload({ id: generateId(), startedAt, segmentMeters });
    const utcOffsetMinutes = getUtcOffsetMinutes(startedAt, clock.getTimeZone());
    return JSON.stringify({ ...payload, run: { ...payload.run, utcOffsetMinutes } });
  }

  function sendFiles(text: string, copyCount = 1) {
    for (let index = 0; index < copyCount; index += 1) {
      watchInbox.addFile(`${generateId()}.json`, text);
    }
    onClose();
  }

  return (
    <MenuSection title="Watch">
      <Button
        label="Send a run twice"
        variant="neutral"
        onPress={() => sendFiles(createRunJson([3200, 2000]), 2)}
      />
      <Button
        label="Send a short run"
        variant="neutral"
        onPress={() => sendFiles(createRunJson([40]))}
      />
      <Button label="Send an invalid file" variant="neutral" onPress={() => sendFiles('{')} />
    </MenuSection>
  );
}
