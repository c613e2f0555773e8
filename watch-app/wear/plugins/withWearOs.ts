// Turns Expo's Android phone template into a Wear OS app.

import {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** The activity starts in the splash theme and then switches to AppTheme. */
const THEME_NAMES = ['Theme.App.SplashScreen', 'AppTheme'];

const withWatchManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch', 'android:required': 'true' } },
    ];
    // The dog list comes from the phone, so Google Play must offer the phone app too.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'com.google.android.wearable.standalone',
      'false',
    );
    // Prebuild finds the phone's hoisted expo-dev-client and registers its URL scheme here too.
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity['intent-filter'] = activity['intent-filter']?.filter((filter) => filter.data === undefined);
    return modConfig;
  });

/** A finger that slides across Fault must not close the app. */
const withoutSwipeToDismiss: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    for (const themeName of THEME_NAMES) {
      modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: { name: themeName },
        name: 'android:windowSwipeToDismiss',
        value: 'false',
      });
    }
    return modConfig;
  });

const withWearOs: ConfigPlugin = (config) => withoutSwipeToDismiss(withWatchManifest(config));

export default withWearOs;
