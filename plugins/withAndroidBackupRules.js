const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Android backs up only what is included: the logbook (expo-sqlite) and the settings and saved
// spots (AsyncStorage). The secure store, with the device key and delete tokens, is not listed.
const INCLUDES = '<include domain="file" path="SQLite"/><include domain="database" path="."/>';

const RULE_FILES = {
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>${INCLUDES}</full-backup-content>`,
  // Android 12 and later.
  'data_extraction_rules.xml': `<data-extraction-rules><cloud-backup>${INCLUDES}</cloud-backup><device-transfer>${INCLUDES}</device-transfer></data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const [name, rules] of Object.entries(RULE_FILES)) {
    await writeFile(
      path.join(directory, name),
      `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`,
    );
  }
  return config;
}

function referenceRuleFiles(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return config;
}

/** Replaces expo-secure-store's rules, which would leave the logbook out of backups too. */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRuleFiles]),
    referenceRuleFiles,
  );
};
