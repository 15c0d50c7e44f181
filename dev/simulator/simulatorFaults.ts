// The simulator's faults, with the labels that the control panel shows. Browser-safe.

/** Faults that any endpoint can have. */
const REQUEST_FAULTS = {
  serverError: 'Status 500',
  clientError: 'Status 400',
  timeout: 'Never responds',
  connectionReset: 'Resets the connection',
  loginPage: 'Login page with status 200',
  emptyBody: 'Empty body with status 200',
} as const;

/** Each key is a simulator setting. Its first option is the default. */
export const FAULT_GROUPS = {
  deviceFault: {
    label: 'Device',
    options: {
      none: 'No fault',
      wrongModel: 'Reports another model',
      unsupportedModel: 'Reports an unsupported model',
      ...REQUEST_FAULTS,
    },
  },
  listingFault: {
    label: 'Log list',
    options: {
      none: 'No fault',
      malformedEntries: 'Two malformed entries',
      ...REQUEST_FAULTS,
    },
  },
  logFault: {
    label: 'Log download',
    options: {
      none: 'No fault',
      truncated: 'Ends halfway',
      stalled: 'Stalls halfway',
      deviceDropped: 'Device goes silent halfway',
      grown: 'Grew by 200 bytes after the listing',
      notFound: 'Status 404',
      ...REQUEST_FAULTS,
    },
  },
  installBehavior: {
    label: 'Firmware install',
    options: {
      normal: 'Restarts in 4 s',
      silentFor30Seconds: 'Silent for 30 s',
      resetAtEnd: 'Resets the connection at 100%',
      delayedRestart: 'Old version for 5 s, then restarts',
      versionUnchanged: 'Accepts, version never changes',
      stallAt93Percent: 'Stops reading at 93%',
      silentFor150Seconds: 'Returns after 150 s',
      neverReturns: 'Never returns',
      differentSerial: 'Another serial answers',
      refused: 'Refuses with status 400',
    },
  },
  vendorFault: {
    label: 'All vendor endpoints',
    options: {
      none: 'No fault',
      offline: 'Offline',
      captivePortal: 'Behind a captive portal',
    },
  },
  manifestFault: {
    label: 'Update manifest',
    options: {
      none: 'No fault',
      malformedPackage: 'One malformed package',
      ...REQUEST_FAULTS,
    },
  },
  packageFault: {
    label: 'Package download',
    options: {
      none: 'No fault',
      badHash: 'Wrong checksum',
      truncated: 'Ends halfway',
      stalled: 'Stalls halfway',
      ...REQUEST_FAULTS,
    },
  },
  uploadFault: {
    label: 'Support upload',
    options: {
      none: 'No fault',
      partialBatch: 'Refuses the second file of a batch',
      responseLost: 'Stores the file, loses the response',
      stalled: 'Stops reading halfway',
      ...REQUEST_FAULTS,
    },
  },
  catalogFault: {
    label: 'Video catalog',
    options: {
      none: 'No fault',
      malformedEntries: 'Two malformed entries',
      emptyList: 'No videos',
      missingMedia: 'Clips and thumbnails are missing',
      ...REQUEST_FAULTS,
    },
  },
} as const;

export type FaultGroupName = keyof typeof FAULT_GROUPS;

export const FAULT_GROUP_NAMES = Object.keys(FAULT_GROUPS) as FaultGroupName[];

export type FaultSettings = {
  [Name in FaultGroupName]: keyof (typeof FAULT_GROUPS)[Name]['options'];
};

export const NO_FAULTS: FaultSettings = {
  deviceFault: 'none',
  listingFault: 'none',
  logFault: 'none',
  installBehavior: 'normal',
  vendorFault: 'none',
  manifestFault: 'none',
  packageFault: 'none',
  uploadFault: 'none',
  catalogFault: 'none',
};
