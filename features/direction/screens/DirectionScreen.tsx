import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { useLiveQuery, useServices } from '@/features/core';
import { loadDirection } from '@/repositories/direction/roadmap';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { useToastClearance } from '@/shared/components/overlays/toastStore';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { TabHeader } from '@/shared/components/TabHeader';
import { Text } from '@/shared/components/Text';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { LastReviewLine } from '../components/LastReviewLine';
import { MissionCard } from '../components/MissionCard';
import { Roadmap } from '../components/Roadmap';

export function DirectionScreen() {
  const navigation = useStackNavigation();
  const { generateId } = useServices();
  const { today } = useLocalContext();
  const query = useLiveQuery(loadDirection, today);
  const direction = query.data;
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const toastClearance = useToastClearance();
  const openNewArea = () => navigation.navigate('LifeAreaEditor', { lifeAreaId: generateId() });

  return (
    <View style={styles.screen}>
      <TabHeader overline="The long view" title="Direction">
        <Button
          label="Review"
          accessibilityLabel="Weekly review"
          icon="calendar"
          variant="neutral"
          onPress={() => navigation.navigate('WeeklyReview')}
        />
      </TabHeader>
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.content, toastClearance]}
      >
        {direction === undefined ? (
          <QueryFallback query={query} />
        ) : (
          <>
            <MissionCard text={direction.missionText} />
            {direction.lastReviewTime !== null && (
              <LastReviewLine finishedAt={direction.lastReviewTime} />
            )}
            <View>
              <SectionHeader title="Roadmap">
                <Button
                  label="Add area"
                  icon="plus"
                  accessibilityLabel="Add life area"
                  variant="plain"
                  style={styles.addButton}
                  onPress={openNewArea}
                />
              </SectionHeader>
              {direction.areas.length === 0 ? (
                <EmptyState
                  title="No life areas yet"
                  message="Name the parts of life you want to look after, such as health, work or family."
                  action={{ label: 'Add your first area', icon: 'plus', onPress: openNewArea }}
                />
              ) : (
                <Roadmap areas={direction.areas} scrollViewRef={scrollViewRef} />
              )}
            </View>
            {direction.areas.length > 1 && (
              <Text variant="caption" color="textSecondary" isCentered>
                Hold an area to move it.
              </Text>
            )}
          </>
        )}
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  addButton: { paddingHorizontal: 0 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.xxl,
  },
});
