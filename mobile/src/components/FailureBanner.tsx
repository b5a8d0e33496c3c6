import { useFailureText } from '../hooks/useFailureText';
import { Banner } from '../ui';

/** Draws nothing while there is no error. */
export function FailureBanner({ error }: { error: unknown }) {
  const failureText = useFailureText();
  return error === undefined ? null : (
    <Banner tone="danger" message={failureText(error)} />
  );
}
