import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatusMessage, type StatusMessageProps } from '../../components/feedback/StatusMessage';
import { Typography } from '../../components/typography/Typography';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../themes/dimensions';

interface ScreenIntroProps extends StatusMessageProps {
  /** Shown in bold below `description`. */
  email?: string;
}

/** A `StatusMessage` at the top of a screen, with less space above it on a short phone. */
export function ScreenIntro({
  description,
  email,
  ...messageProps
}: ScreenIntroProps): ReactElement {
  const marginTop = useIsShortWindow() ? spacing.sm : 2 * spacing.xl;

  return (
    <View style={{ marginTop, marginBottom: spacing.sm }}>
      <StatusMessage
        {...messageProps}
        description={
          <>
            {description}
            {email !== undefined && (
              <Typography variant="bodyStrong" align="center">{`\n${email}`}</Typography>
            )}
          </>
        }
      />
    </View>
  );
}
