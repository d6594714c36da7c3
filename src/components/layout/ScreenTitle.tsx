import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../themes/dimensions';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import { Typography } from '../typography/Typography';

interface ScreenTitleProps {
  title: string;
}

/** The large title of a tab. */
export function ScreenTitle({ title }: ScreenTitleProps): ReactElement {
  return (
    <Typography
      role="heading"
      variant="display"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </Typography>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
