import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { DistanceBanner } from '../../components/DistanceBanner';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { GroupField } from '../../components/GroupField';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/formatting';
import { useActions, useSelector } from '../../store/AppContext';
import { selectGroupLocations } from '../../store/selectors';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { EmptyGroupNotice } from './EmptyGroupNotice';
import { ExportQuota } from './ExportQuota';
import { MapPreview } from './MapPreview';
import { useExportForm } from './useExportForm';
import { usePdfExport } from './usePdfExport';

/** Route param: the `groupId` that is chosen at first. */
export function ExportScreen({ route, navigation }) {
  const { control, handleSubmit, groupId, selectGroup } = useExportForm(route.params.groupId);
  const [exportPdf, isExporting] = usePdfExport(groupId, captureMapImage);
  const locationCount = useSelector(selectGroupLocations, groupId).length;
  const isOnline = useSelector((state) => state.isOnline);
  const { hideToast } = useActions();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const previewRef = useRef(null);
  const previewOffsetRef = useRef(0);
  const submitFormRef = useRef(null);

  /** A map that is covered or off screen may be captured blank. */
  function captureMapImage() {
    Keyboard.dismiss();
    scrollRef.current.scrollTo({ y: previewOffsetRef.current - spacing.lg });
    return previewRef.current.captureImage();
  }

  // A retry submits again, so that it exports the group and title that the form holds by then.
  async function submitForm() {
    if (locationCount === 0) return;
    await handleSubmit(({ title }) => exportPdf(title, () => submitFormRef.current()))();
  }

  useEffect(() => {
    submitFormRef.current = submitForm;
  });

  function handleExportPress() {
    hideToast();
    submitForm();
  }

  return (
    <Page title="Export PDF" onBack={navigation.goBack}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={!isExporting}
        contentContainerStyle={[layout.form, isExporting && layout.inert]}
      >
        <GroupField groupId={groupId} onChange={(nextGroupId) => !isExporting && selectGroup(nextGroupId)} />
        <FormTextField
          control={control}
          name="title"
          label="Title"
          readOnly={isExporting}
          enterKeyHint="done"
        />
        {locationCount === 0 ? (
          <EmptyGroupNotice groupId={groupId} />
        ) : (
          <View
            style={styles.preview}
            onLayout={({ nativeEvent }) => {
              previewOffsetRef.current = nativeEvent.layout.y;
            }}
          >
            <Field label="Map in your PDF">
              <MapPreview key={groupId} ref={previewRef} groupId={groupId} />
            </Field>
            <Text variant="secondary" color="textMuted">
              Followed by a table of {formatCount(locationCount, 'location')} with address, distance and
              notes.
              {!isOnline && ' You’re offline, so parts of the map may be blank.'}
            </Text>
            <DistanceBanner groupId={groupId} />
          </View>
        )}
        <ExportQuota />
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <Button
          label={isExporting ? 'Creating PDF…' : 'Export and share'}
          icon="share-outline"
          isBusy={isExporting}
          disabled={locationCount === 0}
          onPress={handleExportPress}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.md },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
