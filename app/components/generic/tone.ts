import {createContext, useContext} from 'react';
import {useColors} from '../../stylesheets/theme';

export type Tone =
  | 'text'
  | 'muted'
  | 'accent'
  | 'danger'
  | 'success'
  | 'warning'
  | 'onSky'
  | 'white';

/** True on a sky-blue page, where only navy has enough contrast. */
export const OnSkyContext = createContext(false);

export function useToneColor(tone: Tone): string {
  const colors = useColors();
  return colors[useContext(OnSkyContext) ? 'onSky' : tone];
}
