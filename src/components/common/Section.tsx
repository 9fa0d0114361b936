import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <Column gap="md">
      <Row>
        <Column isFlexible>
          <Text variant="subheading" role="heading">
            {title}
          </Text>
        </Column>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
