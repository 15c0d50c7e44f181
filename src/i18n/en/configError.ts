export const configError = {
  title: 'Roundout can’t start',
  message:
    'This copy of the app was built with a missing or invalid setting. Your saved logs are safe.',
  nextStep: 'Install the latest version. If you built the app, correct .env and build it again.',
  requirements: {
    DEVICE_BASE_URL: 'Must be an http:// or https:// address with no path.',
    VENDOR_API_BASE_URL: 'Must be an https:// address with no query.',
    SUPPORT_EMAIL: 'Must be an email address.',
  },
} as const;
