import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { runWrite, useEditor, useQueryOnce, useServices } from '@/features/core';
import { deleteMantra, loadMantraText, saveMantra } from '@/repositories/mantra/mantra';
import { Button } from '@/shared/components/Button';
import { FormFallback } from '@/shared/components/FormFallback';
import { FormScreen } from '@/shared/components/FormScreen';
import { FormTextField } from '@/shared/components/FormTextField';
import { showToast } from '@/shared/components/overlays/toastStore';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { FONTS } from '@/shared/constants/typography';
import { mantraInputSchema, MAX_MANTRA_LENGTH } from '@/shared/domain/mantra/mantra';
import { countCharacters } from '@/shared/utils/text';

function MantraForm({ storedText }: { storedText: string | null }) {
  const services = useServices();
  const form = useForm({
    resolver: valibotResolver(mantraInputSchema),
    defaultValues: { text: storedText ?? '' },
  });
  const editor = useEditor(form);
  const characterCount = countCharacters(useWatch({ control: form.control, name: 'text' }).trim());

  async function removeMantra(text: string) {
    await deleteMantra(services);
    showToast('Mantra removed', {
      label: 'Undo',
      onPress: () => void runWrite(() => saveMantra(services, text)),
    });
  }

  return (
    <FormScreen
      title={storedText === null ? 'New mantra' : 'Edit mantra'}
      onSave={() => editor.save(({ text }) => saveMantra(services, text))}
    >
      <View style={styles.field}>
        <FormTextField
          control={form.control}
          name="text"
          label="Mantra"
          placeholder="Words you want to come back to"
          variant="heading"
          multiline
          autoFocus
          style={styles.input}
        />
        <View style={styles.footer}>
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {storedText === null ? 'It will wait for you on Today.' : 'Editing keeps your streak.'}
          </Text>
          <Text
            variant="caption"
            color={characterCount > MAX_MANTRA_LENGTH ? 'danger' : 'textSecondary'}
            isTabular
          >
            {`${characterCount} / ${MAX_MANTRA_LENGTH}`}
          </Text>
        </View>
      </View>
      {storedText !== null && (
        <Button
          label="Remove mantra"
          icon="trash-2"
          variant="danger"
          onPress={() => editor.writeAndClose(() => removeMantra(storedText))}
        />
      )}
    </FormScreen>
  );
}

export function MantraEditorScreen() {
  const query = useQueryOnce(loadMantraText);
  return query.data === undefined ? (
    <FormFallback query={query} />
  ) : (
    <MantraForm storedText={query.data} />
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: { minHeight: 160, fontFamily: FONTS.regular },
  footer: { flexDirection: 'row', gap: SPACING.md },
  hint: { flex: 1 },
});
