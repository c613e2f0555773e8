// Invented dogs and shows for the sample log.

import type { Dog } from '@ringbook/phone/domain/dog';
import type { FaultCause, Run } from '@ringbook/phone/domain/run';

export interface DogProfile {
  details: Pick<Dog, 'name' | 'callName' | 'breed' | 'height' | 'grade'>;
  metresPerSecond: number;
  faultProbability: number;
  weakness: FaultCause;
}

export type SampleShow = Pick<Run, 'showName' | 'showKind'>;

export const DOG_PROFILES: DogProfile[] = [
  {
    details: { name: 'Fern', callName: null, breed: 'Border Collie', height: 'Large', grade: 4 },
    metresPerSecond: 4.7,
    faultProbability: 0.34,
    weakness: 'weaves',
  },
  {
    details: {
      name: 'Hollowdene Pippin',
      callName: 'Pip',
      breed: 'Working Cocker',
      height: 'Medium',
      grade: 3,
    },
    metresPerSecond: 4.2,
    faultProbability: 0.24,
    weakness: 'dogWalk',
  },
  {
    details: { name: 'Moss', callName: null, breed: 'Sheltie', height: 'Small', grade: 6 },
    metresPerSecond: 4.4,
    faultProbability: 0.2,
    weakness: 'pole',
  },
];

export const SHOWS: [SampleShow, ...SampleShow[]] = [
  { showName: 'Ashcombe Vale Open', showKind: 'kennelClub' },
  { showName: 'Thornwick Premier', showKind: 'kennelClub' },
  { showName: 'Marlow Downs DTC', showKind: 'kennelClub' },
  { showName: 'Kestrel Park Open', showKind: 'kennelClub' },
  { showName: 'Elmfield Club Limited', showKind: 'kennelClubLimited' },
  { showName: 'Muddy Paws Weekend', showKind: 'otherOrganiser' },
];

export const NOTES = [
  'Lovely start line wait.',
  'Late cue before the tunnel.',
  'Wet ground, wide on turns.',
  'Held every contact.',
] as const;

export const SAMPLE_SEASON = { runCount: 360, seed: 7 };
