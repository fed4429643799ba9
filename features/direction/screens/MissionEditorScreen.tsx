import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  runWrite,
  useAutosave,
  useFlushBeforeExit,
  useQueryOnce,
  useServices,
} from '@/features/core';
import {
  discardMissionDraft,
  loadMissionEditorText,
  saveMission,
  saveMissionDraft,
} from '@/repositories/direction/mission';
import { AutosaveContent } from '@/shared/components/AutosaveContent';
import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/FieldError';
import { LongTextInput } from '@/shared/components/LongTextInput';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { FONTS } from '@/shared/constants/typography';
import { MAX_MISSION_LENGTH } from '@/shared/domain/direction/mission';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { countCharacters } from '@/shared/utils/text';

const SCREEN_TITLE = 'Mission';

function MissionEditor({ initialText }: { initialText: string }) {
  const services = useServices();
  const navigation = useStackNavigation();
  const { formatNumber, formatCount } = useLocalContext().formatter;
  const autosave = useAutosave();
  const [characterCount, setCharacterCount] = useState(() => countCharacters(initialText));

  // Text over the limit is kept as a draft, so that the user chooses what to remove.
  const isTooLong = characterCount > MAX_MISSION_LENGTH;
  const lengthMessage = `Remove ${formatCount(characterCount - MAX_MISSION_LENGTH, 'character')} to save your changes.`;

  useFlushBeforeExit(autosave, !isTooLong);
  usePreventRemove(isTooLong, ({ data }) => {
    void confirmDestructiveAction({
      title: 'Your mission is too long',
      message: lengthMessage,
      confirmLabel: 'Leave without saving',
      cancelLabel: 'Keep editing',
    }).then(async (isConfirmed) => {
      if (isConfirmed) {
        autosave.cancel();
        await runWrite(() => discardMissionDraft(services));
        navigation.dispatch(data.action);
      }
    });
  });

  function updateText(text: string) {
    const nextCount = countCharacters(text.trim());
    setCharacterCount(nextCount);
    if (nextCount <= MAX_MISSION_LENGTH) {
      autosave.scheduleSave(() => saveMission(services, text));
    } else {
      // The pending save can hold the last text that fitted, which the draft must not replace.
      if (!isTooLong) {
        void autosave.flush();
      }
      autosave.scheduleSave(() => saveMissionDraft(services, text));
    }
  }

  return (
    <StackScreen
      title={SCREEN_TITLE}
      actions={
        <Button label="Done" onPress={() => navigation.isFocused() && navigation.goBack()} />
      }
    >
      <AutosaveContent autosave={autosave}>
        <LongTextInput
          accessibilityLabel="Mission"
          placeholder="What matters most to you? Who do you want to be, and for whom?"
          variant="heading"
          autoFocus={initialText === ''}
          defaultValue={initialText}
          onChangeText={updateText}
          style={styles.input}
        />
        <View style={styles.footer}>
          <View style={styles.status}>
            {isTooLong ? (
              <FieldError message={lengthMessage} />
            ) : (
              <Text variant="caption" color="textSecondary">
                Saves as you type
              </Text>
            )}
          </View>
          <Text variant="caption" color={isTooLong ? 'danger' : 'textSecondary'} isTabular>
            {`${formatNumber(characterCount)} / ${formatNumber(MAX_MISSION_LENGTH)}`}
          </Text>
        </View>
      </AutosaveContent>
    </StackScreen>
  );
}

export function MissionEditorScreen() {
  const mission = useQueryOnce(loadMissionEditorText);
  return mission.data === undefined ? (
    <StackScreen title={SCREEN_TITLE}>
      <QueryFallback query={mission} />
    </StackScreen>
  ) : (
    <MissionEditor initialText={mission.data} />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, fontFamily: FONTS.regular, lineHeight: 30 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  status: { flex: 1 },
});
