/** Stored food scans and search terms are rebuilt when this changes. Increment it with any change to their inputs. */
export const LEXICON_VERSION = 9
