const REQUIRED_SETTING_NAMES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_COMPLEX_ID',
] as const;

type SettingName =
  | (typeof REQUIRED_SETTING_NAMES)[number]
  | 'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID'
  | 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID';

export type ReleaseSettings = Partial<Record<SettingName, string>>;

export function findMissingSettings(settings: ReleaseSettings): string[] {
  return REQUIRED_SETTING_NAMES.filter(name => !settings[name]?.trim());
}
