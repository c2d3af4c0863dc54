import { string } from 'yup';

export const PHOTO_SIZE_PX = 320;
const MAX_PHOTO_BASE64_LENGTH = 200_000;

/** `id` is random, and only the driver's profile and rides hold it. */
export interface DriverPhoto {
  id: string;
  driverId: string;
  jpegBase64: string;
}

/** `/9j/` is the Base64 form of the JPEG signature. */
export const jpegBase64Schema = string()
  .strict()
  .max(MAX_PHOTO_BASE64_LENGTH)
  .matches(/^\/9j\/[A-Za-z\d+/]+={0,2}$/);
