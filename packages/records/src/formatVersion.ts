/** The version of stored data. Raise it, with a migration, when old data no longer parses. */
export const FORMAT_VERSION = 1;
