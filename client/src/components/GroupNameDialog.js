import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { groupFormSchema } from '../domain/records';
import { useActions, useServices } from '../store/AppContext';
import { durations } from '../theme/tokens';
import { Dialog } from './Dialog';
import { FormTextField } from './FormTextField';
import { useExclusiveTask } from './useExclusiveTask';

/** Asks for a group's name and calls the async `onSave(name)`. Stays open, with its text, if that fails. */
export function GroupNameDialog({ title, confirmLabel, initialName = '', onSave, onClose }) {
  const { runAction } = useActions();
  const { device } = useServices();
  const [runTask] = useExclusiveTask();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(groupFormSchema),
  });

  // The field cannot take the focus before the dialog has faded in.
  useEffect(() => {
    const timeoutId = setTimeout(() => setFocus('name'), durations.short);
    return () => clearTimeout(timeoutId);
  }, [setFocus]);

  async function saveName(name) {
    await onSave(name);
    device.triggerHaptic('success');
    onClose();
  }

  function submitForm() {
    return runTask(handleSubmit(({ name }) => runAction(() => saveName(name), submitForm)));
  }

  return (
    <Dialog title={title} confirmLabel={confirmLabel} onConfirm={submitForm} onCancel={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Group name"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
