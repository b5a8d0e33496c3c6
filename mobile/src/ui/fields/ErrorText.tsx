import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** The error of a field, or of a row of fields. */
export function ErrorText({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <Text role="alert" variant="caption" color="danger">
      {text}
    </Text>
  );
}
