import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { PBXCopyFilesBuildPhase, PBXGroup, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from 'plist';
import {
  PHONE_ROOT,
  prebuildProject,
  readAppConfig,
  readText,
  REPOSITORY_ROOT,
  runAutolinking,
} from './expoProjects';

const WATCH_DIRECTORY = path.join(REPOSITORY_ROOT, 'watch-app/apple/RingbookWatch');

const appConfig = readAppConfig(PHONE_ROOT);
const iosDirectory = prebuildProject(PHONE_ROOT, 'ios');
const phoneDirectory = path.join(iosDirectory, 'Ringbook');
const project = XcodeProject.open(path.join(iosDirectory, 'Ringbook.xcodeproj/project.pbxproj'));
const linkedModules = runAutolinking(PHONE_ROOT, 'resolve', 'apple').modules;

function getTarget(name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert.ok(PBXNativeTarget.is(target), `The project has no native target named ${name}`);
  return target;
}

function findLinkedModule(name: string) {
  return linkedModules.find((module: { packageName: string }) => module.packageName === name);
}

function readPlist(...pathSegments: string[]) {
  return plist.parse(readText(...pathSegments));
}

describe('the iPhone app', () => {
  const infoPlist = readPlist(phoneDirectory, 'Info.plist');

  it('links the watch link module and its app delegate subscriber', () => {
    const { pods, modules, appDelegateSubscribers } = findLinkedModule('watch-link');
    assert.equal(pods[0].podName, 'WatchLink');
    for (const className of [modules[0].class, appDelegateSubscribers[0]]) {
      assert.ok(
        readText(pods[0].podspecDir, `${className}.swift`).includes(`public final class ${className}:`),
      );
    }
  });

  it('has no over-the-air updates', () => {
    assert.equal(readPlist(phoneDirectory, 'Supporting/Expo.plist').EXUpdatesEnabled, false);
    assert.equal(findLinkedModule('expo-updates'), undefined);
  });

  it("requests no permission but the dev client's, which a release build strips", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys, ['NSLocalNetworkUsageDescription']);
    const phaseNames = getTarget('Ringbook').props.buildPhases.map((phase) => phase.getDisplayName());
    assert.ok(phaseNames.includes('[Expo Dev Launcher] Strip Local Network Keys for Release'));
  });

  it('has a light appearance', () => {
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Light');
  });

  it('leaves AsyncStorage excluded from iCloud backups', () => {
    assert.notEqual(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });
});

describe('the Apple Watch target', () => {
  const phoneTarget = getTarget('Ringbook');
  const watchTarget = getTarget('RingbookWatch');

  it('is a dependency of the iPhone app', () => {
    assert.ok(phoneTarget.props.dependencies.some(({ props }) => props.target === watchTarget));
  });

  it("is embedded directly after the iPhone app's resources", () => {
    const { buildPhases } = phoneTarget.props;
    const phase = buildPhases[buildPhases.indexOf(phoneTarget.getResourcesBuildPhase()) + 1];
    assert.ok(PBXCopyFilesBuildPhase.is(phase));
    assert.equal(phase.props.dstPath, '$(CONTENTS_FOLDER_PATH)/Watch');
    assert.equal(phase.props.files[0]?.props.fileRef.props.path, 'RingbookWatch.app');
  });

  it("has the iPhone app's identifier as its companion, and the same versions", () => {
    const { buildConfigurations } = watchTarget.props.buildConfigurationList.props;
    assert.equal(buildConfigurations.length, 2);
    for (const { buildSettings } of buildConfigurations.map(({ props }) => props)) {
      assert.equal(
        buildSettings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier,
        appConfig.ios.bundleIdentifier,
      );
      assert.equal(buildSettings.PRODUCT_BUNDLE_IDENTIFIER, `${appConfig.ios.bundleIdentifier}.watchkitapp`);
      assert.equal(buildSettings.MARKETING_VERSION, appConfig.version);
      assert.equal(String(buildSettings.CURRENT_PROJECT_VERSION), appConfig.ios.buildNumber);
    }
  });

  it("compiles its own sources and the link's shared ones", () => {
    const directories = watchTarget.props.fileSystemSynchronizedGroups?.map((group) => {
      const parentGroup = group.getReferrers().find((referrer) => PBXGroup.is(referrer));
      return path.resolve(iosDirectory, parentGroup?.props.path ?? '', group.props.path);
    });
    const expectedDirectories = [WATCH_DIRECTORY, path.join(PHONE_ROOT, 'modules/watch-link/ios/Shared')];
    assert.deepEqual(directories?.filter(existsSync), expectedDirectories);
  });

  it('has an app icon', () => {
    const iconSetName = watchTarget.getDefaultBuildSetting('ASSETCATALOG_COMPILER_APPICON_NAME');
    const iconSetDirectory = path.join(WATCH_DIRECTORY, `Assets.xcassets/${iconSetName}.appiconset`);
    const [icon] = JSON.parse(readText(iconSetDirectory, 'Contents.json')).images;
    assert.deepEqual([icon.platform, icon.size], ['watchos', '1024x1024']);
    assert.ok(existsSync(path.join(iconSetDirectory, icon.filename)));
  });
});

describe('the privacy manifest', () => {
  it('declares no tracking, no collected data and the required-reason APIs of both apps', () => {
    const manifest = readPlist(phoneDirectory, 'PrivacyInfo.xcprivacy');
    const declaredCategories = manifest.NSPrivacyAccessedAPITypes.map(
      (api: { NSPrivacyAccessedAPIType: string }) =>
        api.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''),
    );
    const expectedCategories = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    assert.deepEqual(declaredCategories.sort(), expectedCategories);
  });

  // React Native's post-install hook adds the iPhone's manifest to every application target. With a second
  // one, Xcode fails with "Multiple commands produce PrivacyInfo.xcprivacy".
  it('has no duplicate in the Apple Watch target', () => {
    assert.equal(existsSync(path.join(WATCH_DIRECTORY, 'PrivacyInfo.xcprivacy')), false);
  });
});
