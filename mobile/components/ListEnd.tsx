import { t } from '@/lang/i18n'
import { messageOf } from '@/services/apiError'
import Loading from './Loading'
import Notice from './Notice'

interface ListEndProps {
  query: { data: unknown; error: unknown; isFetching: boolean }
  /** More rows are on their way. */
  loadingMore: boolean
  onRetry: () => unknown
}

/** Tells when the rows above may not be all, or not the latest. */
const ListEnd = ({ query: { data, error, isFetching }, loadingMore, onRetry }: ListEndProps) => (
  <>
    {loadingMore && <Loading />}
    {Boolean(data && error) && !isFetching && (
      <Notice tone="danger" message={messageOf(error)} action={{ label: t('common.retry'), onPress: onRetry }} />
    )}
  </>
)

export default ListEnd
