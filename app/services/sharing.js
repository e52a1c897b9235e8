import { Share } from 'react-native'

export async function shareText({ title, text }) {
  await Share.share({ title, message: text }, { subject: title })
}
