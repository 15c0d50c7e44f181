/** The keys of `.env`, as the native build compiled them in. */
export { default as environment } from 'react-native-config';
