import { MessageScreen } from './MessageScreen';

export function NewerFormatScreen() {
  return (
    <MessageScreen
      icon="arrow-up-circle-outline"
      title="Update Nearmark"
      message="Your locations were saved by a newer version and are untouched. Update the app in your app store to open them."
    />
  );
}
