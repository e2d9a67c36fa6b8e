import { configure } from '@testing-library/react-native';

// Rendering the whole app can exceed the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
