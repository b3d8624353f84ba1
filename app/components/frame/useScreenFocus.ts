import type {Ref} from 'react';
import type {View} from 'react-native';

/** Gives the ref for a screen's content. A phone moves the focus by itself. */
export const useScreenFocus: (pageTitle: string) => Ref<View> = () => null;
