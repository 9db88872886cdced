import {cross} from 'd3-array';
import type {BabyProfile} from '../../babies/types';
import {normalizeName} from '../../text/normalizeName';

/** Two profiles with different ids that may describe one baby, as after onboarding on a new phone. */
export type BabyMatch = {
  backupBaby: BabyProfile;
  localBaby: BabyProfile;
  /** False when the profiles could be twins, or a mistyped date. The user can change it. */
  isSameBaby: boolean;
};

type Rule = {isMatch: (a: BabyProfile, b: BabyProfile) => boolean; isSameBaby: boolean};

function haveSameName(a: BabyProfile, b: BabyProfile): boolean {
  return a.name !== null && b.name !== null && normalizeName(a.name) === normalizeName(b.name);
}

function haveSameBirthDate(a: BabyProfile, b: BabyProfile): boolean {
  return a.birthDate === b.birthDate;
}

/** Strongest evidence first. */
const RULES: Rule[] = [
  {isMatch: (a, b) => a.id === b.id, isSameBaby: true},
  {isMatch: (a, b) => haveSameBirthDate(a, b) && haveSameName(a, b), isSameBaby: true},
  {isMatch: (a, b) => haveSameBirthDate(a, b) && (!a.name || !b.name), isSameBaby: true},
  {isMatch: haveSameName, isSameBaby: false},
  {isMatch: haveSameBirthDate, isSameBaby: false},
];

/** Pairs each profile at most once. With several candidates, as among twins, `isSameBaby` is false. */
export function matchBabies(backupBabies: BabyProfile[], localBabies: BabyProfile[]): BabyMatch[] {
  const matches: BabyMatch[] = [];
  const isBackupUnpaired = (baby: BabyProfile): boolean =>
    matches.every(match => match.backupBaby !== baby);
  const isLocalUnpaired = (baby: BabyProfile): boolean =>
    matches.every(match => match.localBaby !== baby);

  for (const rule of RULES) {
    const pairs = cross(
      backupBabies.filter(isBackupUnpaired),
      localBabies.filter(isLocalUnpaired),
    ).filter(([backupBaby, localBaby]) => rule.isMatch(backupBaby, localBaby));
    for (const [backupBaby, localBaby] of pairs) {
      if (isBackupUnpaired(backupBaby) && isLocalUnpaired(localBaby)) {
        const candidateCount = pairs.filter(([a, b]) => a === backupBaby || b === localBaby).length;
        matches.push({backupBaby, localBaby, isSameBaby: rule.isSameBaby && candidateCount === 1});
      }
    }
  }
  return matches.filter(({backupBaby, localBaby}) => backupBaby.id !== localBaby.id);
}
