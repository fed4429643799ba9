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
    title: 'Garmin, COROS, Polar, Suunto',
    explanation: 'Open a run in their app or website and export it. FIT and TCX keep your pauses.',
    icon: 'watch',
    color: PALETTE.blue.light,
  },
  {
    title: 'Strava',
    explanation: 'Export a run on the website, or download your whole archive and unzip it.',
    icon: 'activity',
    color: PALETTE.amber.light,
  },
  {
    title: 'Apple Health',
    explanation: 'Export your health data, unzip it, and pick your runs in workout-routes.',
    icon: 'heart',
    color: PALETTE.rose.light,
  },
];

export function ImportGuide() {
  return (
    <ScrollContent style={styles.content}>
      <EmptyState
        icon="download"
        title="Bring your runs with you"
        message="Choose any number of GPX, TCX or FIT files. Runs you have are skipped."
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
