import { Button } from '../../components/Button';
import { MessageScreen } from './MessageScreen';

export function RecoveryScreen({ resetErrorBoundary }) {
  return (
    <MessageScreen icon="build-outline" title="Something went wrong" message="Your saved locations are safe.">
      <Button label="Restart Nearmark" onPress={() => resetErrorBoundary()} />
    </MessageScreen>
  );
}
