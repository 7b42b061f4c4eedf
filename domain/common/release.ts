/** The package's version. A copy of a team made under another release is fetched anew, as records may have changed. */
export const RELEASE = '0.1.0';
