/** "Needs you" holds the latest of each kind. Older ones come up as these are dealt with. */
export const MOST_NEEDS = 20;
