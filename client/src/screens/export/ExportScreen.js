import { Page } from '../../components/Page';

export function ExportScreen({ navigation }) {
  return <Page title="Export PDF" onBack={navigation.goBack} />;
}
