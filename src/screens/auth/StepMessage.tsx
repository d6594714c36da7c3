import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StatusMessage, type StatusMessageProps } from '../../components/feedback/StatusMessage';
import { Typography } from '../../components/typography/Typography';
import { spacing } from '../../themes/dimensions';

const MIN_TALL_WINDOW_HEIGHT = 700;

interface StepMessageProps extends StatusMessageProps {
  /** Shown in bold below `description`. */
  email?: string;
}

/** A `StatusMessage` at the top of a screen that says where a code or link was sent. */
export function StepMessage({
  description,
  email,
  ...messageProps
}: StepMessageProps): ReactElement {
  const { height } = useWindowDimensions();

  return (
    <View
      style={{
        marginTop: height < MIN_TALL_WINDOW_HEIGHT ? spacing.sm : 2 * spacing.xl,
        marginBottom: spacing.sm,
      }}
    >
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
