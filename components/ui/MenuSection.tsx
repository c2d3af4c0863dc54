import { Fragment, type ComponentProps, type ReactElement } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';
import { ListRow } from './ListRow';
import { Section } from './Section';

interface MenuSectionProps {
  title: string;
  rows: ComponentProps<typeof ListRow>[];
}

export function MenuSection({ title, rows }: MenuSectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card variant="list">
        {rows.map((row, index) => (
          <Fragment key={row.title}>
            {index > 0 && <Divider />}
            <ListRow {...row} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
