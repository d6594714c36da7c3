import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, sizes, spacing } from '../../themes/dimensions';
import { createThemedStyles } from '../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import type { SelectOption } from '../../types/select-option';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../typography/Typography';

interface SegmentedControlProps<Value> {
  options: SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Typography
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                numberOfLines={1}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.inputFill },
  segment: { flex: 1, height: sizes.touchTarget, padding: spacing.xs },
  thumb: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  selectedThumb: { backgroundColor: colors.background, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' },
}));
