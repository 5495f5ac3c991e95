import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useExclusiveTask } from '../../components/useExclusiveTask';
import { locationFormSchema } from '../../domain/records';
import { useActions, useSelector, useServices } from '../../store/AppContext';

/**
 * Validates and saves the form. `discardPrompt` is `{confirm, cancel}` while leaving a changed form awaits the
 * user's answer; `leaveScreen` returns to the map without asking.
 */
export function useLocationForm(location, isNew) {
  const navigation = useNavigation();
  const { createLocation, updateLocation, showGroup, showToast, hideToast, runAction } = useActions();
  const { device } = useServices();
  const groupsById = useSelector((state) => state.groups);
  const [runTask] = useExclusiveTask();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingRef = useRef(false);
  const { name, notes, color, groupId } = location;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name, notes, color, groupId },
    resolver: zodResolver(locationFormSchema),
  });

  usePreventRemove(formState.isDirty, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveScreen() {
    isLeavingRef.current = true;
    Keyboard.dismiss();
    navigation.popToTop();
  }

  async function saveValues(values) {
    if (isNew) {
      await createLocation({ ...location, ...values });
      await showGroup(values.groupId);
    } else {
      await updateLocation(location.id, values);
    }
    device.triggerHaptic('success');
    const isMove = !isNew && values.groupId !== groupId;
    showToast(isMove ? `Moved to “${groupsById.get(values.groupId).name}”` : `Saved “${values.name}”`);
    leaveScreen();
  }

  // A retry submits again, so that it saves what the form holds by then.
  async function submitForm() {
    if (isLeavingRef.current) return;
    if (!isNew && !formState.isDirty) leaveScreen();
    else await runTask(handleSubmit((values) => runAction(() => saveValues(values), submitForm)));
  }

  function discardChanges() {
    isLeavingRef.current = true;
    hideToast();
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardPrompt = blockedAction && { confirm: discardChanges, cancel: () => setBlockedAction(null) };
  return { control, handleSubmit, submitForm, leaveScreen, discardPrompt };
}
