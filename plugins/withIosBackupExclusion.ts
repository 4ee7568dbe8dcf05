/** iOS copies Documents to iCloud and computer backups. This flags the database directory on every launch. */
import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const LAUNCH_CALL = '    excludeDatabaseFromBackup()';

// The flag is set on the directory, so it also covers the journal and a database that does not exist yet.
const EXCLUSION_FUNCTION = `private func excludeDatabaseFromBackup() {
  var directoryUrl = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
  var values = URLResourceValues()
  values.isExcludedFromBackup = true
  do {
    try FileManager.default.createDirectory(at: directoryUrl, withIntermediateDirectories: true)
    try directoryUrl.setResourceValues(values)
  } catch {
    NSLog("Setting isExcludedFromBackup on %@ failed: %@", directoryUrl.path, error.localizedDescription)
  }
}`;

/** Replaces an earlier insertion with the same tag. Throws when no line of source matches anchor. */
function insertBefore(source: string, anchor: RegExp, code: string, tag: string): string {
    return CodeGenerator.mergeContents({ src: source, newSrc: code, anchor, offset: 0, tag, comment: '//' })
        .contents;
}

const withIosBackupExclusion: ConfigPlugin = (config) =>
    withAppDelegate(config, (modConfig) => {
        const source = insertBefore(
            modConfig.modResults.contents,
            /^@main$/,
            EXCLUSION_FUNCTION,
            'backup-exclusion-function',
        );
        modConfig.modResults.contents = insertBefore(
            source,
            /= ReactNativeDelegate\(\)/,
            LAUNCH_CALL,
            'backup-exclusion-call',
        );
        return modConfig;
    });

export default withIosBackupExclusion;
