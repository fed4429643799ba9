import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useExclusiveWrite, useLiveQuery, useServices } from '@/features/core';
import { loadHasActiveRun } from '@/repositories/backup/activeRun';
import { eraseAllData } from '@/services/backup/eraseAllData';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RowGroup } from '@/shared/components/RowGroup';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { TextField } from '@/shared/components/TextField';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';

import { ExportRow } from '../components/ExportRow';
import { Introduction } from '../components/Introduction';
import { useBackups } from '../hooks/useBackups';
import { useDataReplacement } from '../hooks/useDataReplacement';

const SCREEN_TITLE = 'Erase';
const CONFIRMATION_WORD = 'ERASE';
const FAILURE_MESSAGE = 'Your data wasn’t erased. Free up a little space, then try again.';

export function EraseScreen() {
  const services = useServices();
  const replaceData = useDataReplacement();
  const runExclusiveWrite = useExclusiveWrite();
  const activeRunQuery = useLiveQuery(loadHasActiveRun);
  const hasActiveRun = activeRunQuery.data;
  const { directoryName } = useBackups().state;
  const [confirmationText, setConfirmationText] = useState('');
  const [isErasing, setIsErasing] = useState(false);
  const isConfirmed = confirmationText.trim() === CONFIRMATION_WORD;

  function startErase() {
    Keyboard.dismiss();
    void runExclusiveWrite(() => {
      setIsErasing(true);
      return replaceData(() => eraseAllData(services), 'All data erased').finally(() =>
        setIsErasing(false),
      );
    }, FAILURE_MESSAGE);
  }

  // The run's banner is above the button, which would move under the finger if it appeared later.
  if (hasActiveRun === undefined && !activeRunQuery.hasError) {
    return (
      <StackScreen title={SCREEN_TITLE}>
        <QueryFallback query={activeRunQuery} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={SCREEN_TITLE}>
      <ScrollContent>
        <Introduction
          icon="trash-2"
          color={PALETTE.rose.light}
          title="Erase everything?"
          message="Your tasks, runs, training, meditation, mantra, mission, notes and settings will be removed from this phone, including deleted items and safety copies. This can’t be undone."
        />
        {directoryName !== null && (
          <Banner
            tone="accentText"
            icon="folder"
            title="Your backups stay in their folder"
            message={`Automatic backups stop, but the files in “${directoryName}” remain. Delete them there if you want them gone too.`}
          />
        )}
        {activeRunQuery.hasError && <QueryFallback query={activeRunQuery} />}
        {hasActiveRun && (
          <Banner
            tone="warning"
            icon="activity"
            title="A run is in progress"
            message="Erasing stops it. To export first, end the run."
          />
        )}
        <RowGroup>
          <ExportRow title="Export a copy first" isDisabled={hasActiveRun === true || isErasing} />
        </RowGroup>
        <View style={styles.confirmation}>
          <TextField
            label={`Type “${CONFIRMATION_WORD}” to confirm`}
            value={confirmationText}
            onChangeText={setConfirmationText}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
          />
          <Button
            label={isErasing ? 'Erasing…' : 'Erase all data'}
            icon="trash-2"
            variant="danger"
            size="large"
            isDisabled={!isConfirmed || isErasing}
            onPress={startErase}
          />
        </View>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ confirmation: { gap: SPACING.md } });
