import { Controller } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FormTextField } from '../../components/FormTextField';
import { GroupField } from '../../components/GroupField';
import { Page } from '../../components/Page';
import { MAX_NOTES_LENGTH } from '../../domain/records';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { ColorField } from './ColorField';
import { LocationActions } from './LocationActions';
import { LocationSummary } from './LocationSummary';
import { useEditedLocation } from './useEditedLocation';
import { useLocationForm } from './useLocationForm';

/** Route params: the `locationId` of a saved location, or a `place` to save. */
export function EditLocationScreen({ route, navigation }) {
  const { location, isNew } = useEditedLocation(route.params);
  const { control, handleSubmit, submitForm, leaveScreen, discardPrompt } = useLocationForm(location, isNew);
  const insets = useSafeAreaInsets();

  return (
    <Page
      title={isNew ? 'New location' : location.name}
      onBack={navigation.goBack}
      action={<Button label="Save" variant="inverse" isCompact onPress={submitForm} />}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.form, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <LocationSummary location={location} />
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          selectTextOnFocus={isNew}
          enterKeyHint="done"
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          characterLimit={MAX_NOTES_LENGTH}
          multiline
        />
        <Controller
          control={control}
          name="color"
          render={({ field }) => <ColorField color={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="groupId"
          render={({ field }) => <GroupField groupId={field.value} onChange={field.onChange} canCreate />}
        />
        {!isNew && (
          <LocationActions location={location} handleSubmit={handleSubmit} onDeleted={leaveScreen} />
        )}
      </ScrollView>
      {discardPrompt && (
        <Dialog
          title="Discard your changes?"
          message="What you changed hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={discardPrompt.confirm}
          onCancel={discardPrompt.cancel}
        />
      )}
    </Page>
  );
}
