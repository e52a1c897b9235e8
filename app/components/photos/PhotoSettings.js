import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { inflectWord } from '../../domain/text/inflection'
import { useAction } from '../../hooks/core/useAction'
import { usePhotoConsent } from '../../hooks/gates/usePhotoConsent'
import { useSignInGate } from '../../hooks/gates/useSignInGate'
import Notice from '../core/Notice'
import SwitchRow from '../core/SwitchRow'

function UploadStatus({ consent, pendingCount, isOverQuota }) {
  if (consent === false) return <Notice>Any copies made so far stay until you remove the photo or your account.</Notice>
  if (!consent || pendingCount === 0) return null
  const photoCount = `${pendingCount} ${inflectWord('photo', pendingCount)}`
  if (!isOverQuota) return <Notice icon='cloud-clock-outline'>{photoCount} waiting to upload.</Notice>
  return (
    <Notice icon='alert-outline' color='error'>
      Your account is out of room, with {photoCount} only on this phone. Remove some photos to make space.
    </Notice>
  )
}

function PhotoSettings() {
  const { uploadStore } = useStores().photoStore
  const { consent, pendingCount, isOverQuota } = uploadStore
  const passSignInGate = useSignInGate()
  const requestConsent = usePhotoConsent()

  const changeConsent = useAction(async isOn => {
    if (!isOn) await uploadStore.setConsent(false)
    else if ((await passSignInGate()) && !uploadStore.consent) await requestConsent()
  })

  return (
    <>
      <SwitchRow
        icon='cloud-upload-outline'
        title='Keep copies of photos'
        description='Uploads your recipe photos to your account'
        isOn={consent === true}
        onChange={changeConsent.run}
      />
      <UploadStatus consent={consent} pendingCount={pendingCount} isOverQuota={isOverQuota} />
    </>
  )
}

export default observer(PhotoSettings)
