import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { AndroidConfig, XML } from 'expo/config-plugins';
import {
  PHONE_ROOT,
  prebuildProject,
  readAppConfig,
  readText,
  runAutolinking,
  WEAR_ROOT,
} from './expoProjects';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

interface LinkedProject {
  name: string;
  sourceDir: string;
  modules: { classifier: string }[];
}

function loadAndroidApp(projectRoot: string) {
  const directory = prebuildProject(projectRoot, 'android');
  const expoModules: { projects: LinkedProject[] }[] = runAutolinking(
    projectRoot,
    'resolve',
    'android',
  ).modules;
  const reactNativeLibraries: { name: string; platforms: { android: { sourceDir: string } } }[] =
    Object.values(runAutolinking(projectRoot, 'react-native-config', 'android').dependencies);
  return {
    directory,
    expoProjects: expoModules.flatMap((module) => module.projects),
    reactNativeLibraries,
    readManifest: () => readAndroidManifestAsync(getManifestPath(path.join(directory, 'app'))),
  };
}

function getManifestPath(gradleProjectDirectory: string): string {
  return path.join(gradleProjectDirectory, 'src/main/AndroidManifest.xml');
}

/** Merges the app's permissions with those of its npm libraries. Only Gradle can add those of Maven ones. */
async function listPermissions(app: ReturnType<typeof loadAndroidApp>): Promise<string[]> {
  const libraryManifestPaths = [
    ...app.expoProjects,
    ...app.reactNativeLibraries.map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => getManifestPath(sourceDir))
    .filter(existsSync);
  const manifests = await Promise.all([
    app.readManifest(),
    ...libraryManifestPaths.map(readAndroidManifestAsync),
  ]);
  const entries = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((entry) => entry.$);
  const names = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].sort();
}

const phone = loadAndroidApp(PHONE_ROOT);
const wear = loadAndroidApp(WEAR_ROOT);

for (const [name, app] of Object.entries({ phone, wear })) {
  describe(`the Android ${name} project`, () => {
    it('links the watch link module and its listener service', async () => {
      const project = app.expoProjects.find((candidate) => candidate.name === 'watch-link');
      assert.ok(project);
      const { manifest } = await readAndroidManifestAsync(getManifestPath(project.sourceDir));
      const classNames = [
        project.modules[0]?.classifier,
        manifest.application?.[0]?.service?.[0]?.$['android:name'],
      ];
      for (const className of classNames) {
        assert.ok(
          existsSync(path.join(project.sourceDir, `src/main/java/${className?.replaceAll('.', '/')}.kt`)),
        );
      }
    });

    it('turns off cloud backup and device transfer', async () => {
      const application = getMainApplicationOrThrow(await app.readManifest()).$;
      assert.equal(application['android:allowBackup'], 'false');
      assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
      const rulesXml = readText(app.directory, 'app/src/main/res/xml/data_extraction_rules.xml');
      const rules = (await XML.parseXMLAsync(rulesXml))['data-extraction-rules'];
      for (const section of ['cloud-backup', 'device-transfer']) {
        const domains = rules[section][0].exclude.map((rule: { $: { domain: string } }) => rule.$.domain);
        assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
      }
    });

    it('has no over-the-air updates', async () => {
      assert.equal(
        getMainApplicationMetaDataValue(await app.readManifest(), 'expo.modules.updates.ENABLED'),
        'false',
      );
      assert.ok(app.expoProjects.every((project) => project.name !== 'expo-updates'));
    });

    it('requires API level 26 or later, for java.nio.file', () => {
      const minSdkVersion = readText(app.directory, 'gradle.properties').match(
        /^android\.minSdkVersion=(\d+)$/m,
      )?.[1];
      assert.ok(Number(minSdkVersion) >= 26);
    });
  });
}

describe('the Android phone app', () => {
  it('requests only the permissions that it uses', async () => {
    assert.deepEqual(await listPermissions(phone), [
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it('raises the AsyncStorage size limit', () => {
    assert.match(readText(phone.directory, 'gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  });

  it('has a light appearance', () => {
    const strings = readText(phone.directory, 'app/src/main/res/values/strings.xml');
    assert.match(strings, /name="expo_system_ui_user_interface_style"[^>]*>light</);
  });
});

describe('the Wear OS app', () => {
  it('requests only the vibration permission', async () => {
    assert.deepEqual(await listPermissions(wear), ['android.permission.VIBRATE']);
  });

  it('is a watch app that needs its phone app', async () => {
    const document = await wear.readManifest();
    const features = document.manifest['uses-feature']?.map((feature) => feature.$['android:name']);
    assert.deepEqual(features, ['android.hardware.type.watch']);
    assert.equal(
      getMainApplicationMetaDataValue(document, 'com.google.android.wearable.standalone'),
      'false',
    );
  });

  it('opens only from the launcher', async () => {
    const filters = AndroidConfig.Manifest.getMainActivityOrThrow(await wear.readManifest())['intent-filter'];
    const actions = filters?.map((filter) => filter.action?.[0]?.$['android:name']);
    assert.deepEqual(actions, ['android.intent.action.MAIN']);
  });

  it('turns off swipe to dismiss in every theme', async () => {
    const stylesPath = path.join(wear.directory, 'app/src/main/res/values/styles.xml');
    const { resources } = await AndroidConfig.Resources.readResourcesXMLAsync({ path: stylesPath });
    const values = resources.style?.map(
      ({ item }) => item.find(({ $ }) => $.name === 'android:windowSwipeToDismiss')?._,
    );
    assert.deepEqual(values, ['false', 'false']);
  });

  it("has the phone's package name and version, and its own version code", () => {
    const [phoneConfig, wearConfig] = [PHONE_ROOT, WEAR_ROOT].map(readAppConfig);
    assert.equal(wearConfig.android.package, phoneConfig.android.package);
    assert.equal(wearConfig.version, phoneConfig.version);
    assert.notEqual(wearConfig.android.versionCode, phoneConfig.android.versionCode);
  });

  it("links none of the phone's React Native libraries", () => {
    assert.deepEqual(
      wear.reactNativeLibraries.map((library) => library.name),
      ['expo'],
    );
  });
});
