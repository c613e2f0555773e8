// Raises Android's limit on the AsyncStorage database, which is 6 MB by default.

import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const withAsyncStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
