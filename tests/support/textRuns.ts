/** A run of 10-point type in which every character is 6 points wide. */
export const runAt = (text, x, y, more = {}) => ({
  text,
  origin: { x, y },
  angle: 0,
  length: 6 * text.length,
  ascent: 8,
  descent: 2,
  fontSize: 10,
  fontFamily: 'monospace',
  isRightToLeft: false,
  endsLine: false,
  ...more,
});
