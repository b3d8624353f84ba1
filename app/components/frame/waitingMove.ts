import {afterNextFrame} from '../../services/afterNextFrame';

/** A move that is put off for a frame, as a store that React can follow. */
export interface WaitingMove {
  subscribe: (listener: () => void) => () => void;
  /** Where it leads, or undefined when none waits. */
  shows: () => string | undefined;
  putOff: (move: () => void, shows: string) => void;
  /** Makes it now. */
  finish: () => void;
  drop: () => void;
}

export function createWaitingMove(): WaitingMove {
  const listeners = new Set<() => void>();
  let waiting:
    {move: () => void; shows: string; cancel: () => void} | undefined;

  function set(next: typeof waiting): void {
    waiting?.cancel();
    waiting = next;
    listeners.forEach(listener => listener());
  }

  function finish(): void {
    const move = waiting?.move;
    set(undefined);
    move?.();
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    shows: () => waiting?.shows,
    putOff: (move, shows) => set({move, shows, cancel: afterNextFrame(finish)}),
    finish,
    drop: () => set(undefined),
  };
}
