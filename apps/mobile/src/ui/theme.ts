import { createRequiredContext } from '../hooks/create-required-context';
import type { Theme } from './theme-tokens';

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
