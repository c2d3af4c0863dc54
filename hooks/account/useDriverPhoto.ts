import { skipToken } from '@reduxjs/toolkit/query';

import { accountApi } from '@/store/api/accountApi';

/** Returns the photo's URI, or null while it loads or if there is none. */
export function useDriverPhoto(photoId: string | null | undefined): string | null {
  return (
    accountApi.useGetDriverPhotoQuery(photoId ?? skipToken, { refetchOnReconnect: true }).currentData ?? null
  );
}
