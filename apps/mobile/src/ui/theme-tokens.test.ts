import { calculateContrast } from '../../test/color-contrast';
import { darkTheme, lightTheme } from './theme-tokens';

describe.each([lightTheme, darkTheme])('the $scheme theme', ({ colors }) => {
  describe.each(['background', 'surface', 'surfaceMuted', 'accentMuted'])('on %s', (background) => {
    it.each(['text', 'textSecondary', 'accent', 'success', 'danger'])(
      'gives %s a contrast of at least 5',
      (foreground) => {
        expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(5);
      },
    );
  });
});
