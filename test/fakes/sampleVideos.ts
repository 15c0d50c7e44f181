import type { CatalogVideo } from '../../src/types/videos';

/** `id` also names the clip and the thumbnail in dev/simulator/media. */
export type SimulatedVideo = Omit<CatalogVideo, 'streamUrl' | 'thumbUrl'>;

export const SAMPLE_VIDEOS: readonly SimulatedVideo[] = [
  {
    id: 'mounting-the-sensor',
    title: 'Mounting the LiDAR sensor',
    family: 'announcer1000',
    category: 'installation',
    durationSec: 12,
  },
  {
    id: 'choosing-reminders',
    title: 'Choosing your reminders',
    family: 'announcer1000',
    category: 'operation',
    durationSec: 9,
  },
  {
    id: 'wiring-the-gear-switch',
    title: 'Wiring the gear switch',
    family: 'announcer500',
    category: 'installation',
    durationSec: 11,
  },
  {
    id: 'placing-the-radar',
    title: 'Placing the radar unit',
    family: 'radar400',
    category: 'installation',
    durationSec: 10,
  },
  {
    id: 'landing-on-water',
    title: 'Callouts when landing on water',
    family: 'radar400',
    category: 'operation',
    durationSec: 14,
  },
  {
    id: 'pairing-a-headset',
    title: 'Pairing a Bluetooth headset',
    family: 'all',
    category: 'operation',
    durationSec: 8,
  },
];
