import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { describe, it } from 'node:test';
import { readText } from './expoProjects';
import { exportBundles, type Bundle } from './exportBundles';

const DEVELOPMENT_SOURCES =
  /^\/(dev|test)\/|\.test\.tsx?$|node_modules\/(react-native-web|react-dom|@ringbook\/dev)\//;
const PHONE_LIBRARIES =
  /node_modules\/(zod|lodash|date-fns|styled-components|@reduxjs|@react-navigation|react-native-reanimated)\//;

const bundles = exportBundles();

function findSources(bundle: Bundle, pattern: RegExp): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readText(bundle.sourceMapPath));
  return sources.filter((source) => pattern.test(source));
}

for (const [name, bundle] of Object.entries(bundles)) {
  describe(`the ${name} bundle`, () => {
    // This also proves that source paths start at the repository root, which DEVELOPMENT_SOURCES assumes.
    it('loads the native watch link', () => {
      assert.equal(findSources(bundle, /^\/frontend\/modules\/watch-link\/index\.ts$/).length, 1);
    });

    it('contains no development or test code', () => {
      assert.deepEqual(findSources(bundle, DEVELOPMENT_SOURCES), []);
    });
  });
}

describe('the wear bundle, beside the phone bundle', () => {
  it("contains none of the phone's large libraries", () => {
    assert.notDeepEqual(findSources(bundles.phoneAndroid, PHONE_LIBRARIES), []);
    assert.deepEqual(findSources(bundles.wear, PHONE_LIBRARIES), []);
  });

  it('has at most half the bytecode', (context) => {
    const wearByteCount = statSync(bundles.wear.bytecodePath).size;
    const phoneByteCount = statSync(bundles.phoneAndroid.bytecodePath).size;
    context.diagnostic(`wear: ${wearByteCount} bytes; phone: ${phoneByteCount} bytes`);
    assert.ok(wearByteCount <= phoneByteCount / 2);
  });
});
