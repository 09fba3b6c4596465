import {describeFailure} from '../../locales/phrases';
import {AppText} from './AppText';

interface FailureTextProps {
  /** A thrown error or a reason. Nothing shows without one. */
  error: unknown;
}

export const FailureText = ({error}: FailureTextProps) =>
  error ? (
    <AppText role="alert" aria-live="polite" variant="detail" color="danger">
      {describeFailure(error)}
    </AppText>
  ) : null;
