import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import { sharePdf, shareText } from './sharing'

jest.mock('expo-sharing')

async function shareContent(content) {
  const file = new File(Paths.cache, 'printed.pdf')
  file.write(content)
  await sharePdf({ uri: file.uri, fileName: 'Patty melt.pdf' })
}

test('shareText sets the title for Android and the mail subject for iOS', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })

  await shareText({ title: 'Soup', text: 'Simmer.' })

  expect(Share.share).toHaveBeenCalledWith({ title: 'Soup', message: 'Simmer.' }, { subject: 'Soup' })
})

test('sharePdf shares the newest PDF under the given file name', async () => {
  await shareContent('first')
  await shareContent('second')

  const sharedFile = new File(Paths.cache, 'Patty melt.pdf')
  expect(shareAsync).toHaveBeenLastCalledWith(sharedFile.uri, {
    mimeType: 'application/pdf',
    dialogTitle: 'Patty melt.pdf',
  })
  expect(await sharedFile.text()).toBe('second')
})
