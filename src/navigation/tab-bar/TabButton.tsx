import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Typography } from '../../components/typography/Typography';
import { sizes } from '../../themes/dimensions';
import { useColors } from '../../themes/theme';

interface TabButtonProps {
  options?: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress(): void;
}

export function TabButton({ options, isSelected, onPress }: TabButtonProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'primaryText' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={options?.title}
      onPress={onPress}
      style={styles.tab}
    >
      {options?.tabBarIcon?.({ focused: isSelected, color: colors[color], size: sizes.iconLarge })}
      <Typography variant="tab" color={color} allowFontScaling={false} numberOfLines={1}>
        {options?.title}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
