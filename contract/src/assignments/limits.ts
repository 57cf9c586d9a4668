export const LONGEST_NOTE = 2000;
export const LONGEST_ANSWER = 50_000;
export const MOST_ITEMS_AT_ONCE = 20;
