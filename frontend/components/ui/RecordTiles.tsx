import type { ReactNode } from 'react';
import styled, { css } from 'styled-components/native';
import { colors, radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RecordTile {
  icon: IconName;
  label: string;
  value: string;
  onPress?: () => void;
}

/** Three records side by side. */
export function RecordTiles({ tiles }: { tiles: RecordTile[] }): ReactNode {
  return (
    <Row $align="stretch">
      {tiles.map((tile) => (
        <Tile key={tile.label} {...tile} />
      ))}
    </Row>
  );
}

function Tile({ icon, label, value, onPress }: RecordTile): ReactNode {
  const content = (
    <>
      <Icon name={icon} color="accent" />
      <Text variant="strong" numberOfLines={1} adjustsFontSizeToFit isCompact>
        {value}
      </Text>
      <Text variant="caption" align="center" isCompact>
        {label}
      </Text>
    </>
  );
  const description = `${label}: ${value}`;
  return onPress ? (
    <TouchableTile aria-label={description} onPress={onPress}>
      {content}
    </TouchableTile>
  ) : (
    <StaticTile accessible role="group" aria-label={description}>
      {content}
    </StaticTile>
  );
}

const tileStyle = css`
  flex: 1;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: 12px ${spacing.xs}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.inset};
`;

const StaticTile = styled.View`
  ${tileStyle}
`;

const TouchableTile = styled(Touchable)`
  ${tileStyle}
`;
