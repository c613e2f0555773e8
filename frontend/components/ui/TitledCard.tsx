import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

interface TitledCardProps extends PropsWithChildren {
  title: string;
  headline?: string;
  /** One line under the content that says what it means. */
  footnote?: string;
}

export function TitledCard({ title, headline, footnote, children }: TitledCardProps): ReactNode {
  return (
    <Card role="group" aria-label={title}>
      <Column $gap="xs">
        <Text variant={headline === undefined ? 'heading' : 'label'} role="heading">
          {title}
        </Text>
        {headline !== undefined && <Text variant="heading">{headline}</Text>}
      </Column>
      {children}
      {footnote !== undefined && <Text variant="detail">{footnote}</Text>}
    </Card>
  );
}
