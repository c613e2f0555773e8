import path from 'node:path';
import { PHONE_ROOT, readText, runTool, WEAR_ROOT } from './expoProjects';

export interface Bundle {
  bytecodePath: string;
  sourceMapPath: string;
}

export type Bundles = Record<'phoneIos' | 'phoneAndroid' | 'wear', Bundle>;

/** Exports the production Hermes bundles into each project's git-ignored dist directory. */
export function exportBundles(): Bundles {
  return {
    phoneIos: exportBundle(PHONE_ROOT, 'ios'),
    phoneAndroid: exportBundle(PHONE_ROOT, 'android'),
    wear: exportBundle(WEAR_ROOT, 'android'),
  };
}

function exportBundle(projectRoot: string, platform: 'ios' | 'android'): Bundle {
  const outputDirectory = path.join(projectRoot, 'dist', platform);
  // With --source-maps the debug information leaves the bytecode, as it does in a release build.
  runTool(projectRoot, [
    'expo',
    'export',
    '--source-maps',
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
  ]);
  const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json'));
  const bytecodePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  return { bytecodePath, sourceMapPath: `${bytecodePath}.map` };
}
