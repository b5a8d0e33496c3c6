import { Text } from '../../ui';

/** The error of a row of fields, across its whole width. */
export function ProblemText({ text }: { text: string }) {
  return (
    <Text role="alert" aria-live="polite" variant="label" color="danger">
      {text}
    </Text>
  );
}
