import {createContext} from 'react';

/** Stands for the screen below, in place of its name. */
export const BELOW = '..';

/** `shows` names the screen that the move leads to, if it can be shown early. */
export type MakeMove = (move: () => void, shows?: string) => void;

/** Every move goes through it, so that a browser can answer the tap first. */
export const MakeMoveContext = createContext<MakeMove>(move => move());
