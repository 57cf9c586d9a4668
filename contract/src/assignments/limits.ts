export const LONGEST_NOTE = 2000;
export const MOST_ITEMS_AT_ONCE = 20;
