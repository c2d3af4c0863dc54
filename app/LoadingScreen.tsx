import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';

export function LoadingScreen(): ReactElement {
  return (
    <Screen>
      <SkeletonList />
    </Screen>
  );
}
