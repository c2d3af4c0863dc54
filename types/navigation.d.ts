import type { RootStackParamList } from '@/types/routes';

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this interface.
    interface RootParamList extends RootStackParamList {}
  }
}
