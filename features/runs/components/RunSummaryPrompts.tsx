import { StyleSheet, View } from 'react-native';

import { runWrite, useServices } from '@/features/core';
import type { RunDetail } from '@/repositories/runs/runDetail';
import { setRunFeeling } from '@/repositories/runs/runEdits';
import { Button } from '@/shared/components/Button';
import { SPACING } from '@/shared/constants/layout';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { FeelingPicker } from './FeelingPicker';

/** What the summary offers before a run is saved. None of it is required. */
export function RunSummaryPrompts({ detail: { run, profile } }: { detail: RunDetail }) {
  const services = useServices();
  const navigation = useStackNavigation();
  const runId = run.id;
  return (
    <View style={styles.prompts}>
      <FeelingPicker
        value={run.feeling}
        onChange={(feeling) => void runWrite(() => setRunFeeling(services, runId, feeling))}
      />
      <View style={styles.links}>
        <Button
          label={
            run.name === null && run.note === null ? 'Add a name or note' : 'Edit name or note'
          }
          icon="edit-3"
          variant="plain"
          onPress={() => navigation.navigate('RunEditor', { runId })}
          style={styles.link}
        />
        {profile.length > 0 && (
          <Button
            label="Trim the end"
            accessibilityLabel="Forgot to stop? Trim the end"
            icon="scissors"
            variant="plain"
            onPress={() => navigation.navigate('RunTrim', { runId })}
            style={styles.link}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompts: { gap: SPACING.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  link: { paddingHorizontal: SPACING.xs },
});
