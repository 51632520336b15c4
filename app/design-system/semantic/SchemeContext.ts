import { createContext, useContext } from 'react';
import { schemes, type Colors, type SchemeName } from './schemes';

export const SchemeContext = createContext<SchemeName>('dark');

export const useColors = (): Colors => schemes[useContext(SchemeContext)];
