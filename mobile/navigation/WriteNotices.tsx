import Notice from '@/components/Notice'
import UnknownOutcome from '@/components/UnknownOutcome'
import { t } from '@/lang/i18n'
import { dismissNotice, type WriteNotice } from '@/services/writeNotices'

const WriteNotices = ({ notices }: { notices: WriteNotice[] }) =>
  notices.map(({ key, name, refusal, waitsItsTurn }) =>
    refusal ? (
      <Notice
        key={key}
        tone="danger"
        title={refusal.status === null ? name : t('common.write.refused', { name })}
        message={refusal.message}
        action={{ label: t('common.write.dismiss'), onPress: () => dismissNotice(key) }}
      />
    ) : (
      <UnknownOutcome key={key} name={name} waitsItsTurn={waitsItsTurn} />
    ),
  )

export default WriteNotices
