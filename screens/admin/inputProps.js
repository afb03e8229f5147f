/** The keyboard settings for a code, a serial or a gateway ID. */
export const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
};
