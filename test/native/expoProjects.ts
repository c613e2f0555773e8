import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const PHONE_ROOT = path.join(REPOSITORY_ROOT, 'frontend');
export const WEAR_ROOT = path.join(REPOSITORY_ROOT, 'watch-app/wear');

/** Runs an installed command-line tool offline and returns its standard output. */
export function runTool(projectRoot: string, toolArguments: string[]): string {
  return execFileSync('npx', ['--no', '--', ...toolArguments], {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Regenerates the git-ignored native project and returns its directory. */
export function prebuildProject(projectRoot: string, platform: 'ios' | 'android'): string {
  runTool(projectRoot, ['expo', 'prebuild', '--clean', '--no-install', '--platform', platform]);
  return path.join(projectRoot, platform);
}

export function runAutolinking(
  projectRoot: string,
  command: 'resolve' | 'react-native-config',
  platform: string,
) {
  return JSON.parse(
    runTool(projectRoot, ['expo-modules-autolinking', command, '--platform', platform, '--json']),
  );
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

export function readAppConfig(projectRoot: string) {
  return JSON.parse(readText(projectRoot, 'app.json')).expo;
}
