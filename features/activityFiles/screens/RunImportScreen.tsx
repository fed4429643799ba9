import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { StackScreen } from '@/shared/components/StackScreen';
import { SPACING } from '@/shared/constants/layout';
import type { ScreenProps } from '@/shared/types/navigation';

import { ImportGuide } from '../components/ImportGuide';
import { ImportResultList } from '../components/ImportResultList';
import { useRunImport } from '../hooks/useRunImport';

export function RunImportScreen({ navigation }: ScreenProps<'RunImport'>) {
  const { progress, isImporting, startImport, stopImport } = useRunImport();

  function renderFooter() {
    if (!progress) {
      return <Button label="Choose files" icon="folder" size="large" onPress={startImport} />;
    }
    if (isImporting) {
      return <Button label="Stop" variant="neutral" size="large" onPress={stopImport} />;
    }
    return (
      <View style={styles.buttons}>
        <Button
          label="Import more"
          variant="neutral"
          size="large"
          onPress={startImport}
          style={styles.button}
        />
        <Button
          label="Done"
          size="large"
          onPress={() => navigation.popTo('Tabs', { screen: 'Run' })}
          style={styles.button}
        />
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
  button: { flexGrow: 1 },
});
