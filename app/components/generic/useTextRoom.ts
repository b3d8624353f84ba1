import {useWindowDimensions, type ViewStyle} from 'react-native';

/**
 * For a child of a wrapping row: it fills the row, and claims `width` before
 * it shares it. The claim grows with the phone's text size.
 */
export function useTextRoom(width: number): ViewStyle {
  const {fontScale} = useWindowDimensions();
  return {flexGrow: 1, flexShrink: 1, flexBasis: width * fontScale};
}
