import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/shared/components/EmptyState';
import type { IconName } from '@/shared/components/Icon';
import { RowGroup } from '@/shared/components/RowGroup';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';

import { ExplanationRow } from './ExplanationRow';

const SOURCES: { title: string; explanation: string; icon: IconName; color: string }[] = [
  {
    title: 'Strava',
    explanation: 'On the website, open Settings, then My Account, and request your archive.',
    icon: 'activity',
    color: PALETTE.amber.light,
  },
  {
    title: 'Garmin',
    explanation: 'In your Garmin account on the web, choose Export Your Data.',
    icon: 'watch',
    color: PALETTE.blue.light,
  },
  {
    title: 'Apple Health',
    explanation: 'Tap your picture, then Export All Health Data, and save it to Files.',
    icon: 'heart',
    color: PALETTE.rose.light,
  },
  {
    title: 'Any other app',
    explanation: 'Export a run and open it with Daystride.',
    icon: 'share',
    color: PALETTE.slate.light,
  },
];

export function ImportGuide() {
  return (
    <ScrollContent style={styles.content}>
      <EmptyState
        title="Bring your runs with you"
        message="Choose your whole archive as a ZIP, or any GPX, TCX or FIT files."
      />
      <View style={styles.section}>
        <SectionHeader title="Where to find your files" />
        <RowGroup>
          {SOURCES.map((source) => (
            <ExplanationRow key={source.title} {...source} />
          ))}
        </RowGroup>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingTop: 0 },
  section: { gap: SPACING.sm },
});
