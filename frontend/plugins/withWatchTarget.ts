// Completes the Apple Watch target that @bacons/apple-targets generates.

import { writeFileSync } from 'node:fs';
import { PBXFileSystemSynchronizedRootGroup, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { build } from '@bacons/xcode/json';
import { IOSConfig, withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

/** Relative to the generated ios directory. */
const SHARED_SOURCES_PATH = '../modules/watch-link/ios/Shared';

// A finalized mod, because the target is created after the standard Xcode mods have run.
const withWatchTarget: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const project = XcodeProject.open(IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot));
      const targets = project.rootObject.props.targets.filter((target) => PBXNativeTarget.is(target));
      const watchTarget = targets.find((target) => target.isWatchOSTarget());
      const phoneTarget = targets.find((target) => !target.isWatchOSTarget());
      if (!watchTarget || !phoneTarget) {
        throw new Error(`${project.filePath} needs an iOS and a watchOS target`);
      }

      addSharedSources(project, watchTarget);
      moveEmbedPhaseAfterResources(phoneTarget, watchTarget);
      writeFileSync(project.filePath, build(project.toJSON()));
      return modConfig;
    },
  ]);

export default withWatchTarget;

/** The watch compiles the same queue and transport files as the phone's pod. */
function addSharedSources(project: XcodeProject, { props }: PBXNativeTarget): void {
  const group = PBXFileSystemSynchronizedRootGroup.create(project, {
    path: SHARED_SOURCES_PATH,
    sourceTree: '<group>',
    explicitFileTypes: {},
    explicitFolders: [],
  });
  project.rootObject.props.mainGroup.props.children.push(group);
  props.fileSystemSynchronizedGroups = [...(props.fileSystemSynchronizedGroups ?? []), group];
}

/** Xcode can report a dependency cycle if an embed phase follows a script phase that reads Info.plist. */
function moveEmbedPhaseAfterResources(phoneTarget: PBXNativeTarget, watchTarget: PBXNativeTarget): void {
  const embedPhase = phoneTarget.getCopyBuildPhaseForTarget(watchTarget);
  const phases = phoneTarget.props.buildPhases.filter((phase) => phase !== embedPhase);
  phases.splice(phases.indexOf(phoneTarget.getResourcesBuildPhase()) + 1, 0, embedPhase);
  phoneTarget.props.buildPhases = phases;
}
