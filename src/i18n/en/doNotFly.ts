export const doNotFly = {
  title: 'Do not fly; retry update or contact support',
  unknownDevice: 'A saved device',
  launchFailed:
    'An update of one of your devices is not verified, and the rest of your saved data could not be opened. Tap Retry to see which device.',
  findings: {
    interrupted:
      'The update to {{target}} was interrupted and is not verified. Join the device’s Wi-Fi so that its version can be read.',
    noAnswer: 'The device never came back after the update to {{target}}.',
    otherDevice: 'The device never came back. Another one ({{serial}}) answered in its place.',
    otherVersion: 'The device reports {{version}}. It should report {{target}}.',
    unreadable: 'An update was not verified, and its details could not be read.',
    inProgress: 'This warning stays until the device reports {{target}}.',
  },
  retry: 'Retry update',
  viewProgress: 'View progress',
  contactSupport: 'Contact support',
  clearance: {
    action: 'Cleared by support? Remove this warning',
    title: 'Has support cleared this device?',
    message:
      'Confirm only if support has told you that it is safe to fly with. The warning is removed, and your confirmation is recorded in the update history.',
    confirm: 'Remove warning',
  },
  support: {
    subject: 'Firmware update: {{device}}',
    title: 'Details for support',
    message: 'They are in the email to {{address}}. You can also copy them.',
    copy: 'Copy details',
    model: 'Model: {{value}}',
    serial: 'Serial: {{value}}',
    fromVersion: 'Version before the update: {{value}}',
    targetVersion: 'Target version: {{value}}',
    currentVersion: 'Last reported version: {{value}}',
  },
} as const;
