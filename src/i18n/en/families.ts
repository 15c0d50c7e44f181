export const families = {
  announcer500: {
    name: 'Announcer 500',
    shortName: 'Announcer 500',
    kind: 'LiDAR height announcer',
    tagline: 'LiDAR · callouts from 500\u00a0ft',
    keyFact: 'Callouts 500\u00a0ft to 1\u00a0ft',
  },
  announcer1000: {
    name: 'Announcer 1000',
    shortName: 'Announcer 1000',
    kind: 'LiDAR height announcer',
    tagline: 'LiDAR · the newer model',
    keyFact: 'Callouts 500\u00a0ft to 1\u00a0ft',
  },
  radar400: {
    name: 'Radar Annunciator 400',
    shortName: 'Radar Annunciator',
    kind: 'Radar height annunciator',
    tagline: 'Radar · over land and water',
    keyFact: 'Radar range up to 400\u00a0ft',
  },
} as const;
