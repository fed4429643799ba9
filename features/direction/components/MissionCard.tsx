import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING } from '@/shared/constants/layout';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { createThemedStyles } from '@/shared/hooks/useTheme';

/** A mission longer than this is set in the body size, so that the Roadmap stays in view. */
const MAX_LARGE_TEXT_LENGTH = 160;
const MAX_LINE_COUNT = 7;

/** Shows the mission, or invites writing one if `text` is empty. Opens the editor. */
export function MissionCard({ text }: { text: string }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const isEmpty = text === '';
  return (
    <Touchable
      accessibilityLabel={isEmpty ? 'Write your mission' : `Mission, ${text}`}
      accessibilityHint="Opens the mission editor"
      onPress={() => navigation.navigate('MissionEditor')}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text variant="overline" color="accentText">
          Mission
        </Text>
        <Icon name="edit-2" size={16} color="accentText" />
      </View>
      {isEmpty ? (
        <View>
          <Text variant="heading">Write your mission</Text>
          <Text color="textSecondary">A few lines on what matters most to you.</Text>
        </View>
      ) : (
        <Text
          variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'body' : 'heading'}
          weight="regular"
          numberOfLines={MAX_LINE_COUNT}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSurface,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
