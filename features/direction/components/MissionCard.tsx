import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { SkyCard } from '@/shared/components/SkyCard';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { LANDSCAPE_COLORS } from '@/shared/constants/landscapeColors';
import { SPACING } from '@/shared/constants/layout';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

/** A mission longer than this is set in the body size, so that the Roadmap stays in view. */
const MAX_LARGE_TEXT_LENGTH = 160;
const MAX_LINE_COUNT = 7;

/** The sky is dark in both schemes. */
const NIGHT_COLORS = LANDSCAPE_COLORS.dark.night;

/** Shows the mission, or invites writing one if `text` is empty. Opens the editor. */
export function MissionCard({ text }: { text: string }) {
  const navigation = useStackNavigation();
  const isEmpty = text === '';
  return (
    <Touchable
      accessibilityLabel={isEmpty ? 'Write your mission' : `Mission, ${text}`}
      accessibilityHint="Opens the mission editor"
      onPress={() => navigation.navigate('MissionEditor')}
    >
      <SkyCard colors={NIGHT_COLORS} isNight>
        <View style={styles.header}>
          <Text variant="overline" style={styles.overline}>
            Mission
          </Text>
          <Icon name="edit-2" size={16} color="onImage" />
        </View>
        <View style={styles.text}>
          <Text
            variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'body' : 'heading'}
            weight="medium"
            color="onImage"
            numberOfLines={MAX_LINE_COUNT}
          >
            {isEmpty ? 'Write your mission' : text}
          </Text>
          {isEmpty && <Text color="onImage">What matters most to you?</Text>}
        </View>
      </SkyCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  overline: { color: NIGHT_COLORS.sun },
  // The bottom margin keeps the text above the trail.
  text: { minHeight: 54, marginTop: SPACING.md, marginBottom: 48 },
});
