import pg from 'pg';

const { builtins, getTypeParser } = pg.types;
const parseMoment = getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

/** Rows hold what the API sends: times and days as ISO text, and counts as numbers. */
export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(builtins.TIMESTAMPTZ, (text: string) => parseMoment(text).toISOString());
columnTypes.setTypeParser(builtins.DATE, String);
columnTypes.setTypeParser(builtins.INT8, Number);
columnTypes.setTypeParser(builtins.NUMERIC, Number);
