import { createContext, useContext } from 'react';
import { PALETTES, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(PALETTES.light);

/** For what classes can't colour: icons, charts, native headers. */
export const usePalette = (): Palette => useContext(PaletteContext);
