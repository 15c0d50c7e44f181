import { z } from 'zod/v3';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const settingsSchema = z.object({
  id: z.literal('app'),
  themePreference: z.enum(THEME_PREFERENCES),
  /** The contact details last used on Send to Support. */
  supportContact: z.string(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  id: 'app',
  themePreference: 'system',
  supportContact: '',
};

export const settingsRecordSchemas = { settings: settingsSchema };
