/** The mark: an athlete in a squat. dev/commands/renderIcons.ts draws assets/ from it too. */
export const LOGO = {
  size: 64,
  cornerRadius: 16,
  head: { cx: 38, cy: 14.5, r: 5.5 },
  bodyPath: 'M49 27.5 L33 25 L20 37 L35 41 L27 53',
  strokeWidth: 5.5,
};
