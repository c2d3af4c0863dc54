import type { ReactElement } from 'react';

import { ProfileSetupForm } from '@/features/signIn/ProfileSetupForm';
import { useProfileSetupForm } from '@/hooks/signIn/useProfileSetupForm';

export function ProfileSetupScreen(): ReactElement {
  return <ProfileSetupForm {...useProfileSetupForm()} />;
}
