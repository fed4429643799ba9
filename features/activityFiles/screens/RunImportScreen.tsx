import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { StackScreen } from '@/shared/components/StackScreen';
import { SPACING } from '@/shared/constants/layout';
import type { ScreenProps } from '@/shared/types/navigation';

import { ImportGuide } from '../components/ImportGuide';
import { ImportResultList } from '../components/ImportResultList';
import { useRunImport } from '../hooks/useRunImport';

export function RunImportScreen({ navigation }: ScreenProps<'RunImport'>) {
  const { progress, isPicking, startImport, stopImport, continueImport } = useRunImport();

  function leaveScreen() {
    navigation.popTo('Tabs', { screen: 'Run' });
  }

  function renderFooter() {
    if (isPicking) {
      return <Button label="Opening files…" size="large" isDisabled onPress={startImport} />;
    }
    if (!progress) {
      return <Button label="Choose files" icon="folder" size="large" onPress={startImport} />;
    }
    if (progress.state === 'importing') {
      return <Button label="Stop" variant="neutral" size="large" onPress={stopImport} />;
    }
    const done = { label: 'Done', onPress: leaveScreen };
    const [secondary, primary] =
      progress.state === 'stopped'
        ? [done, { label: 'Continue', onPress: continueImport }]
        : [{ label: 'Import more', onPress: startImport }, done];
    return (
      <View style={styles.buttons}>
        <Button {...secondary} variant="neutral" size="large" style={styles.button} />
        <Button {...primary} size="large" style={styles.button} />
      </View>
    );
  }

  return (
    <StackScreen title="Import runs" footer={renderFooter()}>
      {progress ? <ImportResultList progress={progress} /> : <ImportGuide />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: SPACING.md },
});
