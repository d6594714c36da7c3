import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Typography } from '../typography/Typography';

interface FieldMessageProps {
  hint?: string;
  errorMessage?: string;
}

/** The line below an input: its error if it has one, otherwise its hint. */
export function FieldMessage({ hint, errorMessage }: FieldMessageProps): ReactElement | null {
  useAnnouncement(errorMessage);

  if (errorMessage) {
    return (
      <Typography role="alert" variant="caption" color="danger">
        {errorMessage}
      </Typography>
    );
  }
  if (hint) {
    return (
      <Typography variant="caption" color="textMuted">
        {hint}
      </Typography>
    );
  }
  return null;
}
