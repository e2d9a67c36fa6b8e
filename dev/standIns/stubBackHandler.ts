import { BackHandler } from 'react-native';

/** Makes BackHandler ignore its listeners, as on iOS. react-native-web logs an error for each one. */
export function stubBackHandler(): void {
  BackHandler.addEventListener = () => ({ remove() {} });
}
