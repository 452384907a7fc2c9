// Makes each native build refresh assets/criteria/ and install it as the `criteria` directory of
// the app, outside the JavaScript bundle. When the refresh fails, only a release build stops.
const { withAppBuildGradle, withXcodeProject } = require('expo/config-plugins');

const BUILD_ARGUMENTS = ['scripts/runTypeScript.mts', 'scripts/criteria/buildCriteria.ts'];
const XCODE_PHASE_NAME = 'Install criteria catalogue';

const GRADLE_TASKS = `
// Runs the script of npm run build:criteria.
def buildCriteria = tasks.register("buildCriteria", Exec) {
    workingDir rootDir.parentFile
    commandLine "node", ${BUILD_ARGUMENTS.map((argument) => `"${argument}"`).join(', ')}
    ignoreExitValue = true
}
def installCriteria = tasks.register("installCriteria", Sync) {
    dependsOn buildCriteria
    from new File(rootDir.parentFile, "assets/criteria")
    into file("src/main/assets/criteria")
}
def requireCriteria = tasks.register("requireCriteria") {
    dependsOn buildCriteria
    doLast { buildCriteria.get().executionResult.get().assertNormalExitValue() }
}
tasks.named("preBuild") { dependsOn installCriteria }
tasks.matching { it.name == "preReleaseBuild" }.configureEach { dependsOn requireCriteria }
`;

const XCODE_SCRIPT = [
  '# Runs the script of npm run build:criteria. npm itself may be missing from the PATH of Xcode.',
  'set -e',
  'for file in "$SRCROOT/.xcode.env" "$SRCROOT/.xcode.env.local"; do if [ -f "$file" ]; then . "$file"; fi; done',
  'cd "$SRCROOT/.."',
  `"$NODE_BINARY" ${BUILD_ARGUMENTS.join(' ')} || [ "$CONFIGURATION" = Debug ]`,
  'destination="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/criteria"',
  'rm -rf "$destination"',
  'if [ -d assets/criteria ]; then cp -R assets/criteria "$destination"; fi',
].join('\\n');

function withGradleTasks(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!modResults.contents.includes('"installCriteria"')) modResults.contents += GRADLE_TASKS;
    return gradleConfig;
  });
}

function withXcodePhase(config) {
  return withXcodeProject(config, (xcodeConfig) => {
    const project = xcodeConfig.modResults;
    const target = project.getFirstTarget();
    if (!target.firstTarget.buildPhases.some(({ comment }) => comment === XCODE_PHASE_NAME)) {
      project.addBuildPhase([], 'PBXShellScriptBuildPhase', XCODE_PHASE_NAME, target.uuid, {
        shellPath: '/bin/sh',
        shellScript: XCODE_SCRIPT,
      });
    }
    return xcodeConfig;
  });
}

module.exports = function withCriteriaAssets(config) {
  return withXcodePhase(withGradleTasks(config));
};
