import sanitizeFilename from 'sanitize-filename';

const DEFAULT_BASE_NAME = 'Nearmark';

// File systems accept these, but they are not valid in a file URI and expo-file-system does not encode them all.
const URI_UNSAFE_CHARACTERS = /[[\]{}^`]/g;
// A leading dot would hide the file.
const LEADING_DOTS_AND_SPACES = /^[. ]+/;

/** Returns a portable file name for `title`: "Cafés / B&B <2>" gives "Cafés B&B 2.pdf". */
export function buildFileName(title) {
  const baseName = sanitizeFilename(title.replace(URI_UNSAFE_CHARACTERS, ' '), { replacement: ' ' })
    .replace(/\s+/g, ' ')
    .replace(LEADING_DOTS_AND_SPACES, '')
    .trimEnd();
  return `${baseName || DEFAULT_BASE_NAME}.pdf`;
}
