import { Fragment, type ComponentProps, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

interface MenuSectionProps {
  title: string;
  /** A false entry is skipped. */
  rows: (ComponentProps<typeof ListRow> | false)[];
}

export function MenuSection({ title, rows }: MenuSectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card variant="list">
        {rows
          .filter((row) => row !== false)
          .map((row, index) => (
            <Fragment key={row.title}>
              {index > 0 && <Divider />}
              <ListRow {...row} />
            </Fragment>
          ))}
      </Card>
    </Section>
  );
}
