import {Platform} from 'react-native';

// Written in when the app is bundled. A release bundle is only made with an
// https:// address: see babel.config.js.
declare const process: {env: {DIVE_SERVER_URL?: string}};

// Android's emulator knows the computer that runs it as 10.0.2.2.
const localDemo =
  Platform.OS === 'android' ? 'http://10.0.2.2:4000' : 'http://localhost:4000';

/** Where the API is, with no slash at the end. */
export const serverAddress: string = (
  process.env.DIVE_SERVER_URL || localDemo
).replace(/\/+$/, '');
