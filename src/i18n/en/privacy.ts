import type {
  DeviceClient,
  SupportUpload,
  UpdateManifest,
  VideoCatalog,
} from '../../types/apiClients';

/** Keyed by client method, so that a new request does not compile until it is disclosed here. */
type Disclosures<RequestName extends string> = Record<
  RequestName,
  { title: string; detail: string }
>;

export const privacy = {
  title: 'Privacy',
  summaryTitle: 'No accounts, analytics or location',
  summary:
    'Your devices and logs stay on this phone. A log leaves it only when you send or share it. Every request that Roundout makes is listed below.',
  internetSection: 'Over the internet',
  internetRequests: {
    uploadFile: {
      title: 'Logs for support',
      detail:
        'After you tap Send: each log, its name, your note and contact details, and random codes that keep the files together. A problem report’s note starts with the device’s details, which you can remove.',
    },
    fetchPackages: {
      title: 'Update list',
      detail:
        'When you open the app or get online, if the last check is over an hour old. Also when you open Firmware Update or check there, and after a refused or damaged download.',
    },
    downloadPackage: {
      title: 'Update packages',
      detail:
        'When you download an update, and again if its saved copy is damaged. The server sees which package was asked for.',
    },
    fetchVideos: {
      title: 'Video list',
      detail: 'When you open or refresh Videos, or the internet comes or goes while it is open.',
    },
    thumbnail: {
      title: 'Video thumbnails',
      detail: 'While Videos shows them, from the addresses in the video list.',
    },
    stream: {
      title: 'Videos',
      detail: 'When you play one, from its address in the video list.',
    },
    checkHealth: {
      title: 'Internet check',
      detail:
        'An empty request to the maker while logs wait to be sent and the connection is in doubt. An iPhone or iPad also repeats it while the app is open: every minute, or every 5 seconds without internet.',
    },
  } satisfies Disclosures<
    keyof (SupportUpload & UpdateManifest & VideoCatalog) | 'stream' | 'thumbnail'
  >,
  internetNote:
    'These go to the device’s maker, or to the addresses in its lists. Like any server, they see your IP address and the app’s basic software details. Beyond what is in the logs and note that you send, no request has a serial, an installed version or a phone identifier.',
  deviceSection: 'On the device’s Wi-Fi',
  deviceRequests: {
    probeDevice: {
      title: 'Connection check',
      detail:
        'Reads the model, serial and firmware version. It runs when you connect, when you open the app or change networks with a device saved, around each transfer and device page, and every 10 seconds on screens that show the connection.',
    },
    listLogs: { title: 'Log list', detail: 'When you open a connected device or its logs.' },
    downloadLog: { title: 'Log downloads', detail: 'For the logs that you download.' },
    installFirmware: {
      title: 'Firmware install',
      detail: 'Sends the package, after you confirm the install.',
    },
    readFirmwareVersion: {
      title: 'Version check',
      detail: 'Reads the serial and firmware version after an install.',
    },
    webInterface: {
      title: 'Web Interface',
      detail:
        'The device’s own pages, and whatever those pages load. Links to other sites open outside Roundout.',
    },
  } satisfies Disclosures<keyof DeviceClient | 'webInterface'>,
  deviceNote:
    'These go to the device’s local address. The connection check is sent there on any network, to find out whether a device answers.',
} as const;
