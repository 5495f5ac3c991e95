import { ScrollView, StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import { DISTANCE_MODE_OPTIONS, MAP_TYPE_OPTIONS } from '../../components/choices';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useActions, useSelector } from '../../store/AppContext';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { UnlockCard } from './UnlockCard';

const CHOICES = [
  {
    setting: 'unit',
    label: 'Distance unit',
    options: [
      { value: 'mi', label: 'Miles' },
      { value: 'km', label: 'Kilometres' },
    ],
  },
  { setting: 'distanceMode', label: 'Distance mode', options: DISTANCE_MODE_OPTIONS },
  {
    setting: 'mapType',
    label: 'Default map type',
    options: MAP_TYPE_OPTIONS.map(({ value, label }) => ({ value, label })),
  },
];

export function SettingsScreen({ navigation }) {
  const settings = useSelector((state) => state.settings);
  const { updateSettings, setListPosition } = useActions();

  function replayTutorial() {
    setListPosition('closed');
    updateSettings({ tutorialDone: false });
    navigation.navigate('Map');
  }

  return (
    <Page title="Settings" subtitle={`Nearmark ${version}`}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[layout.card, styles.choices]}>
          {CHOICES.map(({ setting, label, options }) => (
            <Field key={setting} label={label}>
              <SegmentedControl
                label={label}
                options={options}
                value={settings[setting]}
                onChange={(value) => updateSettings({ [setting]: value })}
              />
            </Field>
          ))}
        </View>
        <UnlockCard />
        <Touchable
          label="Replay tutorial"
          onPress={replayTutorial}
          style={[layout.card, layout.row, styles.link]}
        >
          <Icon name="school-outline" size={20} />
          <Text style={layout.fill}>Replay tutorial</Text>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Touchable>
        <Text variant="caption" color="textMuted" style={layout.centeredText}>
          Maps © Mapbox{'\n'}Search and routes © OpenStreetMap contributors
        </Text>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  choices: { gap: spacing.md, padding: spacing.lg, paddingTop: 14 },
  link: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
