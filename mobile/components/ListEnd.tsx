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

/** Shows a spinner or an error below a list that may be incomplete or out of date. */
const ListEnd = ({ query: { data, error, isFetching }, loadingMore, onRetry }: ListEndProps) => (
  <>
    {loadingMore && <Loading />}
    {Boolean(data && error) && !isFetching && (
      <Notice tone="danger" message={messageOf(error)} action={{ label: t('common.retry'), onPress: onRetry }} />
    )}
  </>
)

export default ListEnd
