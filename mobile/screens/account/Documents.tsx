import Notice from '@/components/Notice'
import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import DocumentsForm from './documents/DocumentsForm'
import Intro from './Intro'
import SignUpSteps from './SignUpSteps'

const Documents = () => (
  <DocumentsForm>
    <SignUpSteps current="documents" />
    <Intro heading={t('account.documents.heading')} lead={t('account.documents.lead')} />
    <Notice tone="warning" title={t('account.rejected.reason')} message={useMe().rejectReason} />
  </DocumentsForm>
)

export default Documents
