export const webInterface = {
  title: 'Web Interface',
  previousPage: 'Previous page',
  reload: 'Reload',
  loadingPage: 'Loading the device page',
  linkFailed: 'No app on this phone can open that link.',
  problems: {
    unreachable: {
      title: 'Not connected to a device network',
      message: 'Check that the device is on and that your phone is on {{network}}.',
    },
    differentDevice: {
      title: 'A different device is connected',
      message: 'Join the Wi-Fi of {{device}} to open its page.',
    },
    installing: {
      title: 'A firmware update is in progress',
      message: 'The page opens again when the update has finished.',
    },
    loadFailed: {
      title: 'The page did not load',
      message: 'Retry to open the device’s first page again.',
    },
  },
} as const;
