import {
  effortSchema,
  type Effort,
} from '../../../src/sessions/models/session';

/** `left` and `width` are fractions of the profile's width. */
export interface ProfileBar {
  effort: Effort;
  left: number;
  width: number;
}

export function decodeProfile(profile: string): ProfileBar[] {
  return [...profile.matchAll(/(.)\1*/g)].flatMap(({ 0: letters, index }) => {
    const effort = effortSchema.options.find(name => name[0] === letters[0]);
    const left = index / profile.length;
    const width = letters.length / profile.length;
    return effort ? [{ effort, left, width }] : [];
  });
}
