import Constants from 'expo-constants';
import { object, string, type InferType } from 'yup';

const appEnvironmentSchema = object({
  firebase: object({
    apiKey: string().required('FIREBASE_API_KEY was not set when the app was built'),
    projectId: string().required('FIREBASE_PROJECT_ID was not set when the app was built'),
    appId: string().required('FIREBASE_APP_ID was not set when the app was built'),
  }),
  privacyPolicyUrl: string().nullable().default(null),
  sentryDsn: string().nullable().default(null),
});

export type AppEnvironment = InferType<typeof appEnvironmentSchema>;

/** Returns the settings that app.config.ts embedded at build time. Throws if a required one is missing. */
export function getAppEnvironment(): AppEnvironment {
  return appEnvironmentSchema.validateSync(Constants.expoConfig?.extra, { stripUnknown: true });
}
