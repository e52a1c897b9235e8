import { useState } from 'react'

import Button from '../../components/core/Button'
import ErrorCard from '../../components/core/ErrorCard'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Text from '../../components/core/Text'
import TextField from '../../components/core/TextField'
import { showToast } from '../../components/core/toasts'
import { useStores } from '../../context/StoresContext'
import { useRequest } from '../../hooks/api/useRequest'

/** One step of the form. The server validates the input, and its 400 shows beside the field. */
function SignInStep({ introduction, fieldProps, submitLabel, request, children }) {
  const isFieldError = request.error?.status === 400
  const isEmpty = fieldProps.value.trim() === ''
  const submitStep = () => request.start()
  return (
    <Screen
      isModal
      title='Sign in'
      footer={<Button label={submitLabel} isDisabled={isEmpty} isBusy={request.isPending} onPress={submitStep} />}
    >
      <ScrollBody>
        <Text>{introduction}</Text>
        <TextField
          autoFocus
          autoCapitalize='none'
          autoCorrect={false}
          error={isFieldError ? request.error.message : undefined}
          onSubmitEditing={submitStep}
          {...fieldProps}
        />
        {request.error && !isFieldError && <ErrorCard error={request.error} onRetry={submitStep} />}
        {children}
      </ScrollBody>
    </Screen>
  )
}

export default function SignInScreen({ navigation }) {
  const { accountStore } = useStores()
  const [email, setEmail] = useState(accountStore.account?.email ?? '')
  const [code, setCode] = useState('')
  /** Null until the code step. */
  const [codeIntroduction, setCodeIntroduction] = useState(null)

  const codeRequest = useRequest(async () => {
    try {
      await accountStore.requestCode(email)
      setCodeIntroduction(`Enter the 6-digit code that we sent to ${email.trim()}. It works for 10 minutes.`)
    } catch (error) {
      // At the limit for new codes, the latest one may still work.
      if (error.status !== 429) throw error
      setCodeIntroduction(error.message)
    }
  })
  const sessionRequest = useRequest(async () => {
    await accountStore.signIn({ email, code })
    showToast(`Signed in as ${accountStore.account.email}`)
    if (navigation.isFocused()) navigation.goBack()
  })

  function resetForm() {
    setCode('')
    setCodeIntroduction(null)
    sessionRequest.clearError()
  }

  if (codeIntroduction === null) {
    return (
      <SignInStep
        key='email'
        introduction="We'll email you a one-time code. There's no password, and your recipes stay on this phone."
        fieldProps={{ label: 'Email', inputMode: 'email', autoComplete: 'email', value: email, onChangeText: setEmail }}
        submitLabel='Email me a code'
        request={codeRequest}
      />
    )
  }
  return (
    <SignInStep
      key='code'
      introduction={codeIntroduction}
      fieldProps={{
        label: 'Code',
        inputMode: 'numeric',
        autoComplete: 'one-time-code',
        value: code,
        onChangeText: setCode,
      }}
      submitLabel='Sign in'
      request={sessionRequest}
    >
      <Button variant='text' label='Get a new code, or change email' onPress={resetForm} />
    </SignInStep>
  )
}
