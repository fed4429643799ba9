import { act, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { createTestServices } from '@/dev/testing/createTestServices';
import { UserError } from '@/shared/utils/errors';

import { useEditor } from '../hooks/useEditor';
import { createDeferred, renderScreenHook } from './renderScreenHook';

let hook;

beforeEach(async () => {
  hook = await renderScreenHook(await createTestServices(), () => {
    const form = useForm({ defaultValues: { name: '' } });
    return { form, ...useEditor(form) };
  });
});

function editName() {
  return act(() => hook.result.current.form.setValue('name', 'Yoga', { shouldDirty: true }));
}

function saveForm(write) {
  return act(() => hook.result.current.save(write));
}

describe('useEditor', () => {
  it('closes an edited form after a save', async () => {
    await editName();

    await saveForm(async () => undefined);

    expect(hook.getRouteName()).toBe('Parent');
  });

  it('stays open after a failed save', async () => {
    await saveForm(() => Promise.reject(new UserError('That name is taken.')));

    expect(hook.getRouteName()).toBe('Subject');
  });

  it('writes once on a double tap', async () => {
    const write = jest.fn(() => createDeferred().promise);

    await saveForm(write);
    await saveForm(write);

    expect(write).toHaveBeenCalledTimes(1);
  });

  it('asks before it discards edits', async () => {
    await editName();

    await hook.goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the parent screen when the form closes during a write', async () => {
    const pendingWrite = createDeferred();
    await saveForm(() => pendingWrite.promise);
    await hook.goBack();

    await act(() => pendingWrite.resolve());

    expect(hook.getRouteName()).toBe('Parent');
  });
});
