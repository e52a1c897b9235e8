// Generates the iOS and Android projects in a temporary directory, which needs no platform SDK, and checks them.
import assert from 'node:assert/strict'
import { execFileSync, spawnSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, before, test } from 'node:test'

const PROJECT_FILES = ['app.config.js', 'assets', 'package.json', 'plugins']
const ANDROID_SOURCES = 'android/app/src/main'

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'saltbox-prebuild-'))

/** Without the whitespace between tags. */
const readProjectFile = filePath => readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><')
const readManifest = () => readProjectFile(`${ANDROID_SOURCES}/AndroidManifest.xml`)
const readInfoPlist = () => readProjectFile('ios/Saltbox/Info.plist')
const readXcodeProject = () => readProjectFile('ios/Saltbox.xcodeproj/project.pbxproj')
const listElements = (xml, tagName) => xml.match(new RegExp(`<${tagName}[ >].*?</${tagName}>`, 'gs'))

function readBackupRules(manifestAttribute, tagName) {
  const [, resourceName] = readManifest().match(`android:${manifestAttribute}="@xml/(\\w+)"`)
  return listElements(readProjectFile(`${ANDROID_SOURCES}/res/xml/${resourceName}.xml`), tagName)[0]
}

before(() => {
  for (const fileName of PROJECT_FILES) cpSync(fileName, path.join(projectDirectory, fileName), { recursive: true })
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'))
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectDirectory })
})

after(() => rmSync(projectDirectory, { recursive: true }))

for (const [title, pattern] of Object.entries({
  'has the scene manifest that iOS 27 requires': /<key>UIApplicationSceneManifest<\/key>.*SceneDelegate/,
  'follows dark mode': /<key>UIUserInterfaceStyle<\/key><string>Automatic</,
  'allows landscape':
    /<key>UISupportedInterfaceOrientations<\/key><array>(<string>\w+<\/string>)*<string>\w+LandscapeLeft/,
  'opens Saltbox files': /<key>LSItemContentTypes<\/key><array><string>app\.saltbox\.recipes\.file</,
  'receives copies of opened files': /<key>LSSupportsOpeningDocumentsInPlace<\/key><false\/>/,
})) {
  test(`Info.plist ${title}`, () => assert.match(readInfoPlist(), pattern))
}

test('Info.plist asks for neither the microphone nor background audio', () => {
  assert.doesNotMatch(readInfoPlist(), /NSMicrophoneUsageDescription|<string>audio</)
})

test('the iOS app targets iPads', () => {
  assert.doesNotMatch(readXcodeProject(), /TARGETED_DEVICE_FAMILY = (?!"1,2")/)
})

test('the iOS share extension has our name', () => {
  assert.match(readProjectFile('ios/expo-sharing-extension/Info.plist'), /<string>Save to Saltbox</)
})

test('both projects bundle the alarm sound', () => {
  assert.match(readXcodeProject(), /timer_alarm\.wav in Resources/)
  assert(existsSync(path.join(projectDirectory, ANDROID_SOURCES, 'res/raw/timer_alarm.wav')))
})

test('the Android activity allows landscape', () => {
  assert.match(readManifest(), /android:screenOrientation="unspecified"/)
})

test('the Android manifest requests neither the microphone nor a foreground service', () => {
  assert.doesNotMatch(readManifest(), /permission\.(RECORD_AUDIO|FOREGROUND_SERVICE\w*)"(?! tools:node="remove")/)
})

for (const [action, mimeType] of [
  ['SEND', 'text/plain'],
  ['SEND', 'image/*'],
  ['SEND', 'application/zip'],
  ['SEND_MULTIPLE', 'image/*'],
  ['VIEW', 'application/octet-stream'],
]) {
  test(`Android accepts ${action} of ${mimeType}`, () => {
    const filters = listElements(readManifest(), 'intent-filter')
    assert(filters.some(filter => filter.includes(`action.${action}"`) && filter.includes(`mimeType="${mimeType}"`)))
  })
}

test('MainActivity drops a replayed intent before super.onCreate', () => {
  const source = readProjectFile(`${ANDROID_SOURCES}/java/app/saltbox/recipes/MainActivity.kt`)
  assert.match(source, /fun onCreate\(savedInstanceState.*FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*super\.onCreate/s)
})

for (const [attribute, tagName, expectedPaths] of [
  ['fullBackupContent', 'full-backup-content', ['photos', 'SecureStore.xml']],
  ['dataExtractionRules', 'cloud-backup', ['photos', 'SecureStore.xml']],
  ['dataExtractionRules', 'device-transfer', ['SecureStore.xml']],
]) {
  test(`${tagName} leaves out only ${expectedPaths.join(' and ')}`, () => {
    const rules = readBackupRules(attribute, tagName)
    // One <include> would leave out everything else, the database included.
    assert.doesNotMatch(rules, /<include/)
    assert.deepEqual(rules.match(/(?<=path=")[^"]+/g), expectedPaths)
  })
}

for (const apiUrl of ['', 'http://api.saltbox.example']) {
  test(`a release bundle is refused for EXPO_PUBLIC_API_URL="${apiUrl}"`, () => {
    const env = { ...process.env, EXPO_PUBLIC_API_URL: apiUrl }
    const { stderr } = spawnSync(process.execPath, ['metro.config.js'], { env, encoding: 'utf8' })
    assert.match(stderr, /Error: EXPO_PUBLIC_API_URL must be/)
  })
}
