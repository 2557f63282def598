import { Children, type PropsWithChildren } from 'react';

import { RowGroup, Section } from '../ui';

/** A titled group of rows. It renders nothing if the user's role excludes every row. */
export function MenuSection({ title, children }: PropsWithChildren<{ title: string }>) {
  if (Children.toArray(children).length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}
