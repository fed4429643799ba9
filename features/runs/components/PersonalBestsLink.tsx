import { StyleSheet } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

const LABEL = 'Personal bests';

export function PersonalBestsLink() {
  const navigation = useStackNavigation();
  return (
    <Touchable
      accessibilityLabel={LABEL}
      onPress={() => navigation.navigate('PersonalBests')}
      style={styles.link}
    >
      <Text variant="label" color="accentText">
        {LABEL}
      </Text>
      <Icon name="chevron-right" size={16} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
