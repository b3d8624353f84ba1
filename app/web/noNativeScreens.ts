/** Stands in for react-native-screens, which is off in a browser anyway. */
export const screensEnabled = (): boolean => false;
