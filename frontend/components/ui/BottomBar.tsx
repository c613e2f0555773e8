import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import styled from 'styled-components/native';
import { colors, elevations, spacing } from '../../theme/tokens';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CENTRE_BUTTON_RISE = 18;
// iOS has no accessibility trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** By route name: the icon when selected, then when not. */
export type TabIcons = Record<string, [IconName, IconName]>;

interface BottomBarProps extends BottomTabBarProps {
  icons: TabIcons;
  centreLabel: string;
  onCentrePress: () => void;
}

/** A tab bar with a raised button in the middle. */
export function BottomBar({
  state,
  navigation,
  insets,
  icons,
  centreLabel,
  onCentrePress,
}: BottomBarProps): ReactNode {
  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'accent' : 'secondaryText';
    const icon = icons[route.name]?.[isSelected ? 0 : 1];
    return (
      <Item
        key={route.key}
        role={TAB_ROLE}
        aria-label={route.name}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(route.name, route.params)}
      >
        {icon && <Icon name={icon} color={color} size={24} />}
        <Text
          variant={isSelected ? 'tag' : 'caption'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          isCompact
        >
          {route.name}
        </Text>
      </Item>
    );
  });
  const sideCount = tabs.length / 2;

  // The bar's box includes the raised part, because Android ignores touches outside a parent's bounds.
  return (
    <Bar style={{ paddingBottom: insets.bottom }}>
      <Background style={elevations.high} />
      <Side role="tablist" style={{ flex: sideCount }}>
        {tabs.slice(0, sideCount)}
      </Side>
      <Item aria-label={centreLabel} onPress={onCentrePress}>
        <Badge $color="coral" $size={54} $isRound style={elevations.medium}>
          <Icon name="add" color="onAccent" size={32} />
        </Badge>
        <Text variant="tag" color="coral" numberOfLines={1} adjustsFontSizeToFit isCompact>
          {centreLabel}
        </Text>
      </Item>
      <Side role="tablist" style={{ flex: sideCount }}>
        {tabs.slice(sideCount)}
      </Side>
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  margin-top: -${CENTRE_BUTTON_RISE}px;
`;

const Background = styled.View`
  position: absolute;
  top: ${CENTRE_BUTTON_RISE}px;
  right: 0;
  bottom: 0;
  left: 0;
  border-top-width: 1px;
  border-color: ${colors.hairline};
  background-color: ${colors.card};
`;

const Side = styled.View`
  flex-direction: row;
  margin-top: ${CENTRE_BUTTON_RISE}px;
`;

const Item = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: flex-end;
  gap: 2px;
  padding-bottom: ${spacing.sm}px;
`;
