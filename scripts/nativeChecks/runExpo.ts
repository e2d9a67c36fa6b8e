import { execFileSync } from 'node:child_process';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/server/expoEnvironment';

export function runExpo(expoArguments: string[], projectDirectory: string): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: projectDirectory,
    env: { ...EXPO_ENVIRONMENT, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
