const FORBIDDEN_CHARACTER_PATTERN = /[^A-Za-z0-9-]/g;

/** A code without any letter or digit is returned as it is, and so is refused. */
export function replaceForbiddenCharacters(code) {
  return /[A-Za-z0-9]/.test(code) ? code.replace(FORBIDDEN_CHARACTER_PATTERN, '-') : code;
}
