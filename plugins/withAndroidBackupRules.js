const { mkdir, writeFile } = require('node:fs/promises')
const path = require('node:path')

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

// Android stops all cloud backups of an app above 25 MB, which photos soon reach. A device transfer has no such limit.
const EXCLUDE_PHOTOS = '<exclude domain="file" path="photos" />'
// Its key never leaves the phone, so a restored session token could not be decrypted.
const EXCLUDE_SECURE_STORE = '<exclude domain="sharedpref" path="SecureStore.xml" />'

const RESOURCES = [
  {
    // Android 11 and earlier.
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${EXCLUDE_PHOTOS}${EXCLUDE_SECURE_STORE}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_PHOTOS}${EXCLUDE_SECURE_STORE}</cloud-backup>
  <device-transfer>${EXCLUDE_SECURE_STORE}</device-transfer>
</data-extraction-rules>`,
  },
]

function addManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults)
  for (const { attribute, name } of RESOURCES) application.$[attribute] = `@xml/${name}`
  return config
}

async function writeResources(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml')
  await mkdir(directory, { recursive: true })
  for (const { name, xml } of RESOURCES) await writeFile(path.join(directory, `${name}.xml`), `${xml}\n`)
  return config
}

/** Backs up everything but the session token, and keeps photos out of the cloud backup. */
module.exports = config =>
  withDangerousMod(withAndroidManifest(config, addManifestAttributes), ['android', writeResources])
