import type { ReactElement } from 'react';
import { Text } from '../ui';

/** A longer name uses the smaller text variant. */
const MAX_HEADING_LENGTH = 24;

/** The full name of a record, at the top of its detail screen. */
export function NameHeading({ name }: { name: string }): ReactElement {
  return (
    <Text role="heading" variant={name.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading'}>
      {name}
    </Text>
  );
}
