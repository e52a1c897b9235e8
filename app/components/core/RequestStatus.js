import ErrorCard from './ErrorCard'
import ProgressCard from './ProgressCard'

/** Shows `message` with Cancel while a useRequest is pending, and its error with Retry when it has failed. */
export default function RequestStatus({ request, message, isCancellable = true }) {
  if (request.isPending) {
    return (
      <ProgressCard message={message} detail={request.progress?.detail} onCancel={isCancellable && request.cancel} />
    )
  }
  if (request.error) return <ErrorCard error={request.error} onRetry={request.retry} />
  return null
}
