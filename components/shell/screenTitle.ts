import { createContext } from 'react';

/** The enclosing route's `title` option, for screens that draw it in their content at large text. */
export const ScreenTitleContext = createContext<string | undefined>(undefined);
